import { formatTerminalTime } from '@aurelane/domain/legFormat';
import { joinDetails } from '@aurelane/domain/text';

export function buildCalendarEvent(flight, leg) {
  return {
    title: `Flight to ${leg.to.city}`,
    startAt: leg.departAt,
    endAt: leg.arriveAt,
    timeZone: leg.from.timeZone,
    location: leg.departureFbo ? `${leg.departureFbo.name}, ${leg.departureFbo.address}` : leg.from.name,
    notes: `Be at the terminal by ${formatTerminalTime(leg)}.\n${joinDetails(flight.aircraftType, flight.tailNumber)}`,
  };
}
