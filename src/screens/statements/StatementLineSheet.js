import { formatFullDate, formatMonthAndYear } from '@aurelane/domain/dateFormat';
import { formatAmount } from '@aurelane/domain/money';
import { joinDetails } from '@aurelane/domain/text';

import Button from '../../components/Button';
import Card from '../../components/Card';
import Sheet from '../../components/Sheet';
import ValueRow from '../../components/ValueRow';
import { useAskAbout } from '../messages/recordReferences';

export default function StatementLineSheet({ statement, line, onClose }) {
  const askAbout = useAskAbout();
  const amount = formatAmount(line.amountCents, statement.currency);

  function askAboutLine() {
    onClose();
    askAbout({
      type: 'statement',
      recordId: statement.id,
      title: line.description || line.category,
      subtitle: joinDetails(formatMonthAndYear(`${statement.month}-01`), amount),
    });
  }

  return (
    <Sheet title={line.category} message={line.description} onClose={onClose}>
      <Card>
        {line.date && <ValueRow label="Date" value={formatFullDate(line.date)} />}
        {Boolean(line.vendor) && <ValueRow label="Vendor" value={line.vendor} />}
        <ValueRow label={line.amountCents < 0 ? 'Credit' : 'Amount'} value={amount} tone="accent" />
      </Card>
      <Button label="Ask about this" variant="neutral" onPress={askAboutLine} />
    </Sheet>
  );
}
