import { formatWeekdayDate } from '@aurelane/domain/dateFormat';
import { formatRoute } from '@aurelane/domain/legFormat';
import { formatCount, joinDetails } from '@aurelane/domain/text';

function createPassengerDescriber(title) {
  return ({ input }) => ({
    icon: 'person-outline',
    title,
    subtitle: input.fullName,
    editRoute: ['PassengerEditor', { passengerId: input.passengerId }],
  });
}

const DESCRIBERS_BY_TYPE = {
  submitFlightRequest: ({ id, input }) => ({
    icon: 'airplane-outline',
    title: 'Flight request',
    subtitle: joinDetails(formatRoute(input.legs), formatWeekdayDate(input.legs[0].departLocalTime)),
    editRoute: [
      input.emptyLegId ? 'EmptyLeg' : 'RequestFlight',
      { emptyLegId: input.emptyLegId, draft: input, mutationId: id },
    ],
  }),
  createPassenger: createPassengerDescriber('New passenger'),
  updatePassenger: createPassengerDescriber('Passenger details'),
  deletePassenger: ({ input }) => ({ icon: 'trash-outline', title: 'Delete passenger', subtitle: input.fullName }),
  savePreferenceSheet: ({ input }) => ({
    icon: 'options-outline',
    title: 'Preference Sheet',
    editRoute: ['PreferenceSheet', { aircraftId: input.aircraftId }],
  }),
  uploadScan: ({ input }) => ({
    icon: 'scan-outline',
    title: 'ID scan',
    subtitle: joinDetails(input.fullName, formatCount(input.pages, 'page')),
    fileId: input.documentId,
  }),
  sendMessage: ({ id, input, status }) => ({
    icon: 'chatbubble-outline',
    title: 'Message',
    subtitle: joinDetails(input.body, input.attachment?.name),
    fileId: input.messageId,
    // A queued message may already have been delivered, and a delivered one cannot change.
    editRoute: status === 'refused' && [
      'Tabs',
      { screen: 'Messages', params: { editedMutationId: id } },
      { pop: true },
    ],
  }),
  markRead: () => ({ icon: 'checkmark-done-outline', title: 'Read receipts' }),
  updateSettings: () => ({ icon: 'settings-outline', title: 'Settings' }),
};

/** Returns `{ icon, title, subtitle, editRoute, fileId }`. The last two are present only where they apply. */
export function describeMutation(mutation) {
  return DESCRIBERS_BY_TYPE[mutation.type](mutation);
}
