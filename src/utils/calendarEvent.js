import { formatClockTime } from '@aurelane/domain/dateFormat';
import { joinDetails } from '@aurelane/domain/text';
import { getTerminalLocalTime } from '@aurelane/domain/tripPhase';

export function buildCalendarEvent(flight, leg) {
  return {
    title: `Flight to ${leg.to.city}`,
    startAt: leg.departAt,
    endAt: leg.arriveAt,
    timeZone: leg.from.timeZone,
    location: leg.departureFbo ? `${leg.departureFbo.name}, ${leg.departureFbo.address}` : leg.from.name,
    notes: `Be at the terminal by ${formatClockTime(getTerminalLocalTime(leg))} local time.\n${joinDetails(flight.aircraftType, flight.tailNumber)}`,
  };
}
