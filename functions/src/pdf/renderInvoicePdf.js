import { drawFields } from './blocks.js';
import { drawChargeTable } from './chargeTable.js';
import { createCustomerField, createInstantField, createOperatorField } from './fields.js';
import { renderDocument } from './renderDocument.js';
import { drawTable } from './table.js';
import { TEXT_STYLES } from './theme.js';

function drawPaymentInstructions(document, paymentInstructions) {
  drawTable(document, {
    title: 'How to pay',
    columns: [{ width: 162 }, {}],
    rows: paymentInstructions.map(({ label, value }) => [
      [{ text: label, style: TEXT_STYLES.detail }],
      [{ text: value, style: TEXT_STYLES.small }],
    ]),
    padding: 5,
  });
}

export async function renderInvoicePdf(invoice) {
  const { operator, customer, invoiceNumber, issuedAt, currency, lines, totalCents, paymentInstructions } = invoice;
  const header = { operator, title: 'Invoice', subtitle: invoiceNumber, reference: `Invoice ${invoiceNumber}` };

  return renderDocument(header, (document) => {
    drawFields(document, [
      createCustomerField('Billed to', customer),
      createOperatorField('From', operator),
      createInstantField('Issued', issuedAt),
    ]);
    drawChargeTable(document, { lines, currency, totalLabel: 'Total due', totalCents });
    drawPaymentInstructions(document, paymentInstructions);
  });
}
