import { TEST_ACCOUNTS } from '../../server/environment.js';

const { accounts } = TEST_ACCOUNTS;

export async function captureDocuments(phone) {
  await phone.signIn(accounts.allRoles);
  await phone.pressButton('Documents');
  await phone.waitForText('2 pages');
  await phone.captureScreen('documents');
  await phone.pressControl('radio', 'Contracts');
  await phone.pressButton(/^Jet Card agreement/);
  await phone.page.getByTestId('pdf-page-image').first().waitFor();
  await phone.pressButton('Pen');
  await phone.drawLoops(1);
  await phone.captureScreen('document-viewer');
  await phone.pressButton('Share or save');
  await phone.captureScreen('document-share');
}

export async function captureScanner(phone) {
  const setDefect = (defect) =>
    phone.page.evaluate((value) => Object.assign(window.previewServices.cameraScene, { defect: value }), defect);
  await phone.signIn(accounts.allRoles);
  await phone.pressButton('Passengers');
  await phone.pressButton(/Theo Whitmore/);
  await phone.pressButton('Scan passport');
  await phone.pressButton('Take photo');
  await phone.waitForText('Page 2 of up to 10');
  await setDefect('glare');
  await phone.waitForText('Tilt away');
  await phone.captureScreen('scan-hint');

  await phone.pressButton('Take photo');
  await phone.waitForText('Page 2: Glare');
  await phone.captureScreen('scan-failed-page');
  await phone.pressButton('Page 2, Glare');
  await phone.captureScreen('scan-page-sheet');
  await phone.pressButton('Remove page');

  await phone.page.evaluate(() => {
    window.previewServices.cameraPermission.isAllowed = false;
    window.previewServices.appState.setStatus('background');
  });
  await phone.page.evaluate(() => window.previewServices.appState.setStatus('active'));
  await phone.captureScreen('scan-denied');
}
