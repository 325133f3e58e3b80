import { drawFields } from './blocks.js';
import { drawChargeTable } from './chargeTable.js';
import { createCustomerField, createInstantField, createOperatorField } from './fields.js';
import { renderDocument } from './renderDocument.js';

export async function renderReceiptPdf(receipt) {
  const { operator, customer, receiptNumber, paidAt, currency, lines, totalCents, methodLabel, providerRef } = receipt;
  const header = { operator, title: 'Receipt', subtitle: receiptNumber, reference: `Receipt ${receiptNumber}` };
  const paymentFields = [
    { label: 'Payment method', value: methodLabel },
    { label: 'Payment reference', value: providerRef },
  ].filter(({ value }) => value);

  return renderDocument(header, (document) => {
    drawFields(document, [
      createCustomerField('Received from', customer),
      createOperatorField('Paid to', operator),
      createInstantField('Paid', paidAt),
    ]);
    drawChargeTable(document, { lines, currency, totalLabel: 'Total paid', totalCents });
    drawFields(document, paymentFields);
  });
}
