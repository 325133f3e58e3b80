import { extractPdfText, verifyPdfSignature } from '../support/pdfInspection';
import { requireNative } from '../support/requireNative';

const { getDevSigningSettings } = requireNative('./dev/server/signingCertificate.js');
const { renderStatementPdf } = requireNative('./functions/src/pdf/renderStatementPdf.js');

function createLine(overrides) {
  const line = { date: '2026-12-19', description: 'Zürich, 1,140 gal', vendor: 'Müller Handling' };
  return { ...line, amountCents: 1_003_215, ...overrides };
}

function renderStatement(overrides, signingSettings = getDevSigningSettings()) {
  const creditLine = createLine({ date: null, description: 'Trip 26-0412', vendor: '', amountCents: -367_200 });
  const statement = {
    operator: { legalName: 'Aurelane Société', address: '1 Hangar Road, Teterboro' },
    customer: { name: 'Ольга Иванова', email: 'olga@example.com' },
    aircraft: { tailNumber: 'N482AL', type: 'Challenger 350' },
    month: '2026-12',
    revision: 1,
    currency: 'USD',
    totalCents: 636_015,
    flightHours: 41.6,
    signedAt: Date.UTC(2027, 0, 5, 14, 32),
    categories: [
      { category: 'Fuel', subtotalCents: 1_003_215, lines: [createLine()] },
      { category: 'Charter revenue', subtotalCents: -367_200, lines: [creditLine] },
    ],
  };
  return renderStatementPdf({ ...statement, ...overrides }, signingSettings);
}

const renderFuelStatement = (lines) => renderStatement({ categories: [{ category: 'Fuel', subtotalCents: 1, lines }] });

describe('the signature of a statement', () => {
  it('verifies over the whole file', async () => {
    const { bytes } = await renderStatement();

    expect(verifyPdfSignature(bytes)).toBe(true);
  });

  it.each([
    ['before', 200],
    ['after', -20],
  ])('fails when one byte %s it changes', async (_position, offset) => {
    const { bytes } = await renderStatement();

    bytes.subarray(offset)[0] ^= 1;

    expect(verifyPdfSignature(bytes)).toBe(false);
  });

  it('fails when a byte is appended', async () => {
    const { bytes } = await renderStatement();

    expect(verifyPdfSignature(Buffer.concat([bytes, Buffer.from('\n')]))).toBe(false);
  });

  it('is refused with a wrong signingPassphrase', async () => {
    const signingSettings = { ...getDevSigningSettings(), signingPassphrase: 'wrong' };

    await expect(renderStatement({}, signingSettings)).rejects.toThrow(/password/);
  });
});

describe('the text of a statement', () => {
  let text;

  beforeAll(async () => {
    text = await extractPdfText((await renderStatement({ revision: 2 })).bytes);
  });

  it.each([
    ['owner', 'Ольга Иванова'],
    ['aircraft, month and revision', 'N482AL · December 2026 · Revision 2'],
    ['flight hours', '41.6 h'],
    ['signing time', 'Jan 5, 2027 2:32 PM UTC'],
    ['dated line', 'Dec 19 Zürich, 1,140 gal Müller Handling $10,032.15'],
    ['undated credit and its subtotal', 'Trip 26-0412 −$3,672.00 Subtotal −$3,672.00'],
    ['total', '$6,360.15'],
  ])('has the %s', (_name, expected) => {
    expect(text).toContain(expected);
  });

  it('wraps a long description without losing a word', async () => {
    const description = 'Inspect the main landing gear and replace brakes. '.repeat(4).trim();

    const { bytes } = await renderFuelStatement([createLine({ description })]);

    expect(await extractPdfText(bytes)).toContain(description);
  });

  it('prints a line whose vendor has no printable character', async () => {
    const { bytes } = await renderFuelStatement([createLine({ vendor: '\uF8FF' })]);

    expect(await extractPdfText(bytes)).toContain('Zürich, 1,140 gal $10,032.15');
  });

  it('keeps a description with 99 line breaks on one page', async () => {
    const { pageCount } = await renderFuelStatement([createLine({ description: 'a\n'.repeat(99) })]);

    expect(pageCount).toBe(1);
  });
});

describe('a statement of 2,000 lines', () => {
  const descriptions = Array.from({ length: 2000 }, (_, index) => `Ticket ${index + 1}`);
  let pdf;
  let pageTexts;

  beforeAll(async () => {
    pdf = await renderFuelStatement(descriptions.map((description) => createLine({ description })));
    pageTexts = (await extractPdfText(pdf.bytes)).split('\n');
  });

  it('prints each line once, in order', () => {
    expect(pageTexts.join(' ').match(/Ticket \d+/g)).toEqual(descriptions);
  });

  it('repeats the category and column headings on each later page', () => {
    for (const pageText of pageTexts.slice(1)) {
      expect(pageText.replaceAll(' ', '')).toContain('Fuel(continued)DATEDESCRIPTIONVENDORAMOUNT');
    }
  });

  it('numbers its pages up to pageCount', () => {
    expect(pageTexts).toHaveLength(pdf.pageCount);
    expect(pageTexts.at(-1)).toContain(`Page ${pdf.pageCount} of ${pdf.pageCount}`);
  });

  it('has a valid signature', () => {
    expect(verifyPdfSignature(pdf.bytes)).toBe(true);
  });
});
