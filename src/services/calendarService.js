// The class API needs access to every calendar on Android. This function opens the system's form without it.
import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';

import { rethrowAsDeviceError } from './deviceError';
import { createReasonError } from '../utils/reasonError';

const FIRST_IOS_VERSION_WITHOUT_PERMISSION = 17;

async function presentNewEvent({ startAt, endAt, ...event }) {
  const needsPermission =
    Platform.OS === 'ios' && parseInt(Platform.Version, 10) < FIRST_IOS_VERSION_WITHOUT_PERMISSION;
  if (needsPermission && !(await requestCalendarPermissionsAsync()).granted) {
    throw createReasonError('calendar-denied', 'Calendar permission was denied');
  }
  await createEventInCalendarAsync({ ...event, startDate: new Date(startAt), endDate: new Date(endAt) });
}

export const calendarService = {
  /** `event` is `{ title, location, notes, startAt, endAt, timeZone }`. */
  presentNewEvent: (event) => presentNewEvent(event).catch(rethrowAsDeviceError),
};
