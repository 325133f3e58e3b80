import { formatWeekdayDate } from '@aurelane/domain/dateFormat';
import { formatRoute } from '@aurelane/domain/legFormat';
import { joinDetails } from '@aurelane/domain/text';

const DESCRIBERS_BY_TYPE = {
  submitFlightRequest: ({ id, input }) => ({
    icon: 'airplane-outline',
    title: 'Flight request',
    subtitle: joinDetails(formatRoute(input.legs), formatWeekdayDate(input.legs[0].departLocalTime)),
    editRoute: ['RequestFlight', { draft: input, mutationId: id }],
  }),
};

/** Returns `{ icon, title, subtitle, editRoute }`. `editRoute` is absent when a mutation has nothing to edit. */
export function describeMutation(mutation) {
  return DESCRIBERS_BY_TYPE[mutation.type](mutation);
}
