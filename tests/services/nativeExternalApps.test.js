import '../support/nativeModules';

import { AppState, Linking, Platform } from 'react-native';

import { calendarService } from '../../src/services/calendarService';
import { contactsService } from '../../src/services/contactsService';
import { linkingService } from '../../src/services/linkingService';
import { setSystemVersion } from '../support/systemVersion';

const { ExpoCalendar, ExpoContactsNext, ExpoIntentLauncher } = globalThis.expo.modules;

beforeEach(() => {
  jest.clearAllMocks();
});

describe('calendarService', () => {
  const { createEventInCalendarAsync, requestCalendarPermissionsAsync } = ExpoCalendar;
  const [startDate, endDate] = ['2027-03-14T14:00:00.000Z', '2027-03-14T16:30:00.000Z'];
  const event = { title: 'Flight to Aspen', startAt: Date.parse(startDate), endAt: Date.parse(endDate) };
  requestCalendarPermissionsAsync.mockResolvedValue({ granted: false });

  it('opens the system form without calendar access', async () => {
    setSystemVersion({ ios: '17.0', android: 34 });

    await calendarService.presentNewEvent(event);

    expect(createEventInCalendarAsync).toHaveBeenCalledWith({ title: event.title, startDate, endDate });
  });

  it('needs calendar access only on iOS 16', async () => {
    setSystemVersion({ ios: '16.4', android: 24 });

    const reason = await calendarService.presentNewEvent(event).catch((error) => error.reason);

    expect(reason).toBe(Platform.select({ ios: 'calendar-denied', android: undefined }));
  });
});

describe('contactsService', () => {
  it('fills the system form with the name and phone number', async () => {
    await contactsService.presentNewContact({ displayName: 'Ana de Vries', phone: '+1 212 555 0100' });

    const [presentForm, expectedArguments] = Platform.select({
      ios: [
        ExpoContactsNext.Contact.presentCreateForm,
        [{ givenName: 'Ana', familyName: 'de Vries', phones: [{ number: '+1 212 555 0100' }] }],
      ],
      android: [
        ExpoIntentLauncher.startActivity,
        ['android.intent.action.INSERT', { extra: { name: 'Ana de Vries', phone: '+1 212 555 0100' } }],
      ],
    });
    expect(presentForm.mock.calls).toMatchObject([expectedArguments]);
  });
});

describe('linkingService', () => {
  Linking.openURL.mockResolvedValue();

  it('dials a number without its trunk prefix', async () => {
    await linkingService.callPhone('+44 (0)20 7946 0000');

    expect(Linking.openURL).toHaveBeenCalledWith('tel:+442079460000');
  });

  it('reports a device that cannot call', async () => {
    Linking.canOpenURL.mockResolvedValue(false);
    Linking.openURL.mockRejectedValueOnce(new Error('Unable to open URL'));

    await expect(linkingService.callPhone('+12125550100')).rejects.toMatchObject({ reason: 'call-unavailable' });
  });

  it('treats a rejected call as cancelled only on an iPhone that can call', async () => {
    Linking.canOpenURL.mockResolvedValue(true);
    Linking.openURL.mockRejectedValueOnce(new Error('Unable to open URL'));

    const reason = await linkingService.callPhone('+12125550100').catch((error) => error.reason);

    expect(reason).toBe(Platform.select({ ios: undefined, android: 'call-unavailable' }));
  });

  it('opens directions in the maps app', async () => {
    await linkingService.openDirections('A & B');

    expect(Linking.openURL).toHaveBeenCalledWith(
      Platform.select({ ios: 'maps://?daddr=A%20%26%20B', android: 'geo:0,0?q=A%20%26%20B' }),
    );
  });

  it('delivers one initial URL for each iOS process or Android activity', async () => {
    const listener = jest.fn();
    async function mountAndUnmount(initialUrl, unmountState) {
      Linking.getInitialURL.mockResolvedValue(initialUrl);
      const unsubscribe = linkingService.subscribeToUrls(listener);
      await Linking.getInitialURL();
      AppState.currentState = unmountState;
      unsubscribe();
    }

    await mountAndUnmount('aurelane://call', 'active');
    await mountAndUnmount('aurelane://call', 'background');
    await mountAndUnmount('aurelane://messages', 'active');

    expect(listener.mock.calls.flat()).toEqual(
      Platform.select({ ios: ['aurelane://call'], android: ['aurelane://call', 'aurelane://messages'] }),
    );
  });
});
