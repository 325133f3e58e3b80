import { TEST_ACCOUNTS } from '../../server/environment.js';

export async function captureMessages(phone) {
  await phone.signIn(TEST_ACCOUNTS.accounts.allRoles);
  await phone.openTab('Messages');
  await phone.waitForText('Winter menu.pdf');
  await phone.fillField('Message', 'Perfect. Breakfast for three, please.');
  await phone.pressButton('Send');
  await phone.waitForText('· Sent');
  await phone.captureScreen('messages');

  await phone.openTab('Home');
  await phone.pressButton(/^Next flight ·/);
  await phone.pressButton('Change or cancel');
  await phone.pressButton('Attach a photo or file');
  await phone.captureScreen('messages-attach');
  const [fileChooser] = await Promise.all([phone.page.waitForEvent('filechooser'), phone.pressButton(/^Photo/)]);
  await fileChooser.setFiles('assets/icon.png');
  await phone.waitForText('Photo.jpg');
  await phone.captureScreen('messages-draft');

  await phone.setConnected(false);
  await phone.pressButton('Send');
  await phone.captureScreen('messages-offline');
  await phone.pressButton('Photo.jpg');
  await phone.captureScreen('messages-photo');
}
