import { formatAmount } from '@aurelane/domain/money';

import AmountColumn from '../../components/AmountColumn';

/** A negative amount is a credit to the owner. */
export default function StatementAmount({ amountCents, currency, variant }) {
  return (
    <AmountColumn
      amount={formatAmount(amountCents, currency)}
      tone={amountCents < 0 ? 'success' : 'default'}
      variant={variant}
    />
  );
}
