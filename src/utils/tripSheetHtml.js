import { BRAND_MARK_PATHS, OPERATOR_NAME } from '@aurelane/domain/brand';
import { formatFullDate } from '@aurelane/domain/dateFormat';
import { formatMinutes } from '@aurelane/domain/duration';
import { formatCrewMember } from '@aurelane/domain/flight';
import {
  formatArrivalTime,
  formatDepartureTime,
  formatTerminalTime,
  formatTimeDifference,
} from '@aurelane/domain/legFormat';
import { formatCount, joinDetails } from '@aurelane/domain/text';
import { escape as escapeHtml } from 'html-escaper';

const STYLES = `
  @page { margin: 0 }
  body { margin: 0; padding: 48px; font: 14px/1.5 -apple-system, Roboto, Inter, sans-serif; color: #13131A; overflow-wrap: anywhere }
  header { display: flex; align-items: center; gap: 12px; padding-bottom: 16px; border-bottom: 2px solid #C9A84C }
  header b { flex: 1; font-size: 18px; letter-spacing: 6px; text-transform: uppercase }
  section { padding: 20px 0; border-bottom: 1px solid #DDD; break-inside: avoid }
  h2 { margin: 0; font-size: 24px }
  h3 { margin: 12px 0 2px; font-size: 11px; letter-spacing: 1.5px; text-transform: uppercase; color: #7A6420 }
  .columns { display: flex; gap: 32px }
  .columns div { flex: 1 }`;

function renderBlock(heading, firstLine, otherLines) {
  return `<div><h3>${escapeHtml(heading)}</h3><b>${escapeHtml(firstLine)}</b><br>${otherLines.map(escapeHtml).join('<br>')}</div>`;
}

function listFboLines(fbo) {
  return fbo ? [fbo.name, fbo.address, fbo.phone] : ['Terminal to be confirmed'];
}

function renderLeg(leg) {
  const terminalLine = `Be at the terminal by ${formatTerminalTime(leg)}`;
  return `<section>
    <h2>${escapeHtml(`${leg.from.city} to ${leg.to.city}`)}</h2>
    ${escapeHtml(joinDetails(formatFullDate(leg.departLocalTime), formatMinutes(leg.flightMinutes), formatTimeDifference(leg)))}
    <div class="columns">
      ${renderBlock(`Departs ${leg.from.code}`, formatDepartureTime(leg), [leg.from.name, ...listFboLines(leg.departureFbo), terminalLine])}
      ${renderBlock(`Arrives ${leg.to.code}`, formatArrivalTime(leg), [leg.to.name, ...listFboLines(leg.arrivalFbo)])}
    </div>
  </section>`;
}

/** Returns the printable trip sheet. It is for sharing, so it has no price, birth date or ID number. */
export function buildTripSheetHtml({ flight, passengerNames, concierge }) {
  const markPaths = BRAND_MARK_PATHS.map(({ path, color }) => `<path d="${path}" fill="${color}"/>`).join('');
  return `<!doctype html><html><head><meta charset="utf-8"><style>${STYLES}</style></head><body>
    <header><svg width="40" height="40" viewBox="0 0 64 64">${markPaths}</svg><b>${OPERATOR_NAME}</b>Trip sheet</header>
    ${flight.legs.map(renderLeg).join('')}
    <section class="columns">
      ${renderBlock('Aircraft and crew', joinDetails(flight.aircraftType, flight.tailNumber), flight.crew.map(formatCrewMember))}
      ${renderBlock('On board', formatCount(flight.paxCount, 'passenger'), passengerNames)}
      ${renderBlock('Concierge', concierge.displayName, [concierge.phone])}
    </section>
  </body></html>`;
}
