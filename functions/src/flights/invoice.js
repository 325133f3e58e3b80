import { formatFullDate } from '@aurelane/domain/dateFormat';
import { buildDocumentId } from '@aurelane/domain/document';

import { listBankInstructions } from '../adapters/bankTransferProvider.js';
import { buildReferenceNumber } from '../core/hash.js';
import { fetchPdfParties } from '../documents/issuedPdfs.js';

/** Returns `{ pdf, document }` for an accepted quote, or null if it is paid in hours or on an owner's statement. */
export async function renderQuoteInvoice(dependencies, quote) {
  const { userId, requestId, legs, aircraftType, priceCents, currency, cardHours } = quote;
  if (!priceCents || cardHours !== null) {
    return null;
  }
  const invoiceNumber = buildReferenceNumber('INV', userId, requestId);
  const itinerary = legs.map((leg) => `${leg.from.name} to ${leg.to.name}, ${formatFullDate(leg.departLocalTime)}`);
  const { renderInvoicePdf } = await import('../pdf/renderInvoicePdf.js');
  const pdf = await renderInvoicePdf({
    ...(await fetchPdfParties(dependencies, userId)),
    invoiceNumber,
    issuedAt: dependencies.getCurrentTime(),
    currency,
    lines: [{ description: `Charter flight, ${aircraftType}`, detail: itinerary.join('\n'), amountCents: priceCents }],
    totalCents: priceCents,
    paymentInstructions: listBankInstructions(dependencies.settings, invoiceNumber),
  });
  const title = `Invoice, ${legs[0].from.city} to ${legs[0].to.city}`;
  return { pdf, document: { id: buildDocumentId('invoice', requestId), kind: 'invoice', title } };
}
