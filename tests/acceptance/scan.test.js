import { screen } from '@testing-library/react-native';

import { createAccount } from '../support/accountBuilders';
import { getSampleJpeg } from '../support/fakeViews';
import { createPassenger } from '../support/passengerBuilders';
import { launchApp, launchSignedIn } from '../support/renderApp';
import {
  enterPassenger,
  expectRecords,
  expectText,
  openScanner,
  pressButton,
  pressControl,
  takePhoto,
} from '../support/userActions';

let client;
let passenger;
let phone;
let services;

beforeEach(async () => {
  client = await createAccount();
  passenger = await createPassenger(client);
  ({ phone, services } = await launchSignedIn(client));
});

describe('scanning a passport', () => {
  it('flags a blurry page and blocks upload until it is retaken (check 6)', async () => {
    phone.cameraScene.defect = 'blur';
    await openScanner();

    await takePhoto('Page 1, Blur');
    await expectText('Page 1: Blurry. Hold the phone still.');
    expect(screen.getByRole('button', { name: 'Done' })).toBeDisabled();

    phone.cameraScene.defect = null;
    await pressButton('Retake');
    await takePhoto('Page 1');
    expect(await screen.findByRole('button', { name: 'Done', disabled: false })).toBeOnTheScreen();
  });

  it('uploads three pages as one document under the passenger (check 7)', async () => {
    await openScanner();
    for (const pageName of ['Page 1', 'Page 2', 'Page 3']) {
      await takePhoto(pageName);
    }

    await pressButton('Done');

    expect(await screen.findByRole('button', { name: /Passport, James Whitmore/ })).toHaveTextContent(/3 pages/);
    await expectRecords(client, 'documents', [{ kind: 'id_scan', pages: 3, passengerId: passenger.id }]);
  });

  it('saves a new passenger first, and files the scan under their ID', async () => {
    await pressButton('Passengers');
    await pressButton('Add passenger');
    await enterPassenger({ fullName: 'Sofia Lindqvist' });
    await pressControl('radio', 'Licence');

    await pressButton('Save and scan licence');
    await takePhoto('Page 1');
    await pressButton('Done');

    await expectRecords(client, 'documents', [{ title: 'Licence, Sofia Lindqvist' }]);
  });

  it('gives a live hint before the photo is taken', async () => {
    phone.cameraScene.defect = 'glare';

    await openScanner();

    await expectText('Glare. Tilt away from the light.');
  });

  it('checks imported photos', async () => {
    services.picker.pickPhotos.mockResolvedValue(
      [null, 'lighting'].map((defect) => [getSampleJpeg(defect), getSampleJpeg(defect)]),
    );
    await openScanner();

    await pressButton('Import from photos');

    await expectText('Page 2: Too dark. Find more light.');
  });

  it('reorders pages', async () => {
    await openScanner();
    await takePhoto('Page 1');
    phone.cameraScene.defect = 'glare';
    await takePhoto('Page 2, Glare');

    await pressButton('Page 2, Glare');
    await pressButton('Move earlier');

    await expectText('Page 1: Glare. Tilt away from the light.');
  });

  it('keeps a scan through a failed upload and a restart', async () => {
    jest.spyOn(services.media, 'put').mockRejectedValue(new Error('Connection reset'));
    await openScanner();
    await takePhoto('Page 1');
    await pressButton('Done');
    await expectText('Reconnecting. 1 change will send shortly.');

    await launchApp({ phone });

    await expectRecords(client, 'documents', [{ pages: 1 }]);
  });

  it('explains denied camera access and links to Settings', async () => {
    services.cameraPermission.isAllowed = false;
    await openScanner();
    await expectText(/uses the camera only to scan/);

    await pressButton('Open Settings');

    expect(phone.actions).toContainEqual({ type: 'openSettings' });
  });
});
