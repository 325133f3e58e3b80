import { formatAmount } from '@aurelane/domain/money';

import { drawTotal, TOTAL_HEIGHT } from './blocks.js';
import { drawTable } from './table.js';
import { TEXT_STYLES } from './theme.js';

/** Draws `{ description, detail, amountCents }` lines and their total. */
export function drawChargeTable(document, { lines, currency, totalLabel, totalCents }) {
  drawTable(document, {
    columns: [{ heading: 'Description' }, { heading: 'Amount', width: 120, align: 'right' }],
    rows: lines.map(({ description, detail, amountCents }) => [
      [
        { text: description, style: TEXT_STYLES.bodyStrong },
        { text: detail, style: TEXT_STYLES.detail },
      ],
      [{ text: formatAmount(amountCents, currency), style: TEXT_STYLES.body }],
    ]),
    padding: 9,
    followingHeight: TOTAL_HEIGHT,
  });
  drawTotal(document, `${totalLabel} (${currency})`, formatAmount(totalCents, currency));
}
