import { formatFullDate } from '@aurelane/domain/dateFormat';
import { formatHours, formatSignedHours } from '@aurelane/domain/hours';
import { joinDetails } from '@aurelane/domain/text';
import { useNavigation } from '@react-navigation/native';

import Button from '../../components/Button';
import Card from '../../components/Card';
import CardHourRows from '../../components/CardHourRows';
import Footnote from '../../components/Footnote';
import Sheet from '../../components/Sheet';
import ValueRow from '../../components/ValueRow';
import { useAskAbout } from '../messages/recordReferences';

export default function UsageSheet({ entry, onClose }) {
  const navigation = useNavigation();
  const askAbout = useAskAbout();
  const date = formatFullDate(entry.date);

  function openFlight() {
    onClose();
    navigation.navigate('FlightDetail', { flightId: entry.flightId });
  }

  function askAboutEntry() {
    onClose();
    askAbout({
      type: 'cardUsage',
      recordId: entry.id,
      title: entry.title,
      subtitle: joinDetails(date, formatSignedHours(entry.hours)),
    });
  }

  return (
    <Sheet title={entry.title} message={joinDetails(date, entry.detail)} onClose={onClose}>
      <Card>
        <CardHourRows rows={entry.rows} />
        <ValueRow label="Hours" value={formatSignedHours(entry.hours)} tone="accent" />
        <ValueRow label="Balance after" value={formatHours(entry.balanceHours)} />
      </Card>
      {entry.rows.length > 0 && <Footnote>Each flight is rounded up to a tenth of an hour.</Footnote>}
      {entry.flightId && <Button label="View flight" variant="outline" onPress={openFlight} />}
      <Button label="Ask about this" variant="neutral" onPress={askAboutEntry} />
    </Sheet>
  );
}
