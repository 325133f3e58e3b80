import { formatMonthAndYear, formatShortDate } from '@aurelane/domain/dateFormat';
import { formatHours } from '@aurelane/domain/hours';
import { formatAmount } from '@aurelane/domain/money';
import { formatNumber, joinDetails } from '@aurelane/domain/text';

import { drawFields, drawTotal, TOTAL_HEIGHT } from './blocks.js';
import { createCustomerField, createInstantField, createOperatorField } from './fields.js';
import { renderDocument } from './renderDocument.js';
import { drawTable } from './table.js';
import { drawSingleLine } from './text.js';
import { CONTENT, TEXT_STYLES } from './theme.js';
import { signPdf } from '../adapters/pdfSigner.js';

const SUBTOTAL_HEIGHT = 26;
const CATEGORY_GAP = 14;
const LINE_COLUMNS = [
  { heading: 'Date', width: 42 },
  { heading: 'Description' },
  { heading: 'Vendor', width: 126 },
  { heading: 'Amount', width: 84, align: 'right' },
];

function drawOverview(document, { operator, customer, aircraft, revision, flightHours, signedAt }) {
  drawFields(document, [
    createCustomerField('Prepared for', customer),
    createOperatorField('Managed by', operator),
    createInstantField('Digitally signed', signedAt),
  ]);
  drawFields(document, [
    { label: 'Aircraft', value: aircraft.tailNumber, detail: aircraft.type },
    { label: 'Flight hours', value: formatHours(flightHours) },
    { label: 'Revision', value: String(revision), detail: revision > 1 ? 'Replaces earlier revisions' : 'Original' },
  ]);
}

function drawSummary(document, { categories, currency, totalCents }) {
  drawTable(document, {
    title: 'Summary',
    columns: [
      { heading: 'Category' },
      { heading: 'Lines', width: 50, align: 'right' },
      { heading: 'Amount', width: 120, align: 'right' },
    ],
    rows: categories.map(({ category, lines, subtotalCents }) =>
      [category, formatNumber(lines.length), formatAmount(subtotalCents, currency)].map((text) => [
        { text, style: TEXT_STYLES.body },
      ]),
    ),
    padding: 6,
    followingHeight: TOTAL_HEIGHT,
  });
  drawTotal(document, `Statement total (${currency})`, formatAmount(totalCents, currency));
}

function drawCategory(document, { category, lines, subtotalCents }, currency) {
  drawTable(document, {
    title: category,
    columns: LINE_COLUMNS,
    rows: lines.map(({ date, description, vendor, amountCents }) =>
      [date && formatShortDate(date), description, vendor, formatAmount(amountCents, currency)].map((text) => [
        { text, style: TEXT_STYLES.ledger },
      ]),
    ),
    padding: 4,
    followingHeight: SUBTOTAL_HEIGHT,
  });

  const { y } = document;
  const style = TEXT_STYLES.bodyStrong;
  const box = { x: CONTENT.left, y: y + SUBTOTAL_HEIGHT / 2, width: CONTENT.width };
  drawSingleLine(document, { text: 'Subtotal', style }, box);
  drawSingleLine(document, { text: formatAmount(subtotalCents, currency), style }, { ...box, align: 'right' });
  document.y = y + SUBTOTAL_HEIGHT + CATEGORY_GAP;
}

/** Resolves with the statement, signed with `signingSettings`: `{ signingCertificate, signingPassphrase }`. */
export async function renderStatementPdf(statement, signingSettings) {
  const { operator, aircraft, month, revision, currency, categories, signedAt } = statement;
  const period = joinDetails(formatMonthAndYear(`${month}-01`), revision > 1 && `Revision ${revision}`);
  const reference = joinDetails(`Statement ${aircraft.tailNumber}`, period);
  const header = { operator, title: 'Owner statement', subtitle: period, reference };

  const { bytes, pageCount } = await renderDocument(header, (document) => {
    drawOverview(document, statement);
    drawSummary(document, statement);
    for (const category of categories) {
      drawCategory(document, category, currency);
    }
  });
  const signatureDetails = { signerName: operator.legalName, reason: 'Owner statement', signedAt };
  return { bytes: await signPdf(bytes, signatureDetails, signingSettings), pageCount };
}
