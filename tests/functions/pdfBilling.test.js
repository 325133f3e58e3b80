import { extractPdfText } from '../support/pdfInspection';
import { requireNative } from '../support/requireNative';

const { renderInvoicePdf } = requireNative('./functions/src/pdf/renderInvoicePdf.js');
const { renderReceiptPdf } = requireNative('./functions/src/pdf/renderReceiptPdf.js');

const CHARGE = {
  operator: { legalName: 'Aurelane Aviation LLC', address: '1 Hangar Road\nTeterboro' },
  customer: { name: 'Łukasz Żółć', email: 'lukasz@example.com' },
  currency: 'USD',
  lines: [
    { description: 'Charter flight', detail: 'TEB → ASE', amountCents: 4_600_000 },
    { description: 'Excise tax', amountCents: 345_000 },
  ],
  totalCents: 4_945_000,
};

describe('renderInvoicePdf', () => {
  const invoice = {
    ...CHARGE,
    invoiceNumber: 'INV-0042',
    issuedAt: Date.UTC(2027, 0, 5, 23, 59),
    paymentInstructions: [{ label: 'Account number', value: '000123456789' }],
  };
  let text;

  beforeAll(async () => {
    text = await extractPdfText((await renderInvoicePdf(invoice)).bytes);
  });

  it.each([
    ['number', 'Invoice INV-0042'],
    ['customer', 'Łukasz Żółć'],
    ['issue time in UTC', 'Jan 5, 2027 11:59 PM UTC'],
    ['route with a dash, since the font has no arrow', 'TEB – ASE'],
    ['line that has no detail', 'Excise tax $3,450.00'],
    ['total', '$49,450.00'],
    ['payment instructions', 'Account number 000123456789'],
    ['footer', 'Aurelane Aviation LLC · 1 Hangar Road, Teterboro Page 1 of 1'],
  ])('prints the %s', (_name, expected) => {
    expect(text).toContain(expected);
  });

  it('omits the payment section when paymentInstructions is empty', async () => {
    const { bytes } = await renderInvoicePdf({ ...invoice, paymentInstructions: [] });

    expect(await extractPdfText(bytes)).not.toContain('How to pay');
  });

  it.each([11, 12, 13, 14])('keeps the total on the same page as the last of %i lines', async (lineCount) => {
    const { bytes } = await renderInvoicePdf({ ...invoice, lines: Array(lineCount).fill(CHARGE.lines[1]) });

    expect(await extractPdfText(bytes)).toMatch(/Excise tax.*\$49,450\.00/);
  });
});

describe('renderReceiptPdf', () => {
  let text;

  beforeAll(async () => {
    const { bytes } = await renderReceiptPdf({
      ...CHARGE,
      currency: 'EUR',
      receiptNumber: 'RCT-0007',
      paidAt: Date.UTC(2027, 0, 6, 9, 5),
      methodLabel: 'Bank transfer',
      providerRef: 'AL-7H3K',
    });
    text = await extractPdfText(bytes);
  });

  it.each([
    ['number', 'Receipt RCT-0007'],
    ['payment time in UTC', 'Jan 6, 2027 9:05 AM UTC'],
    ['total in its currency', '€49,450.00'],
    ['payment method', 'Bank transfer'],
    ['payment reference', 'AL-7H3K'],
  ])('prints the %s', (_name, expected) => {
    expect(text).toContain(expected);
  });
});
