import { convertInstantToDeviceTime, formatFullDate } from '@aurelane/domain/dateFormat';
import { formatCount, joinDetails } from '@aurelane/domain/text';
import { useNavigation } from '@react-navigation/native';

import ListRow from '../../components/ListRow';

const KIND_ICONS = {
  contract: 'create-outline',
  invoice: 'receipt-outline',
  statement: 'stats-chart-outline',
  id_scan: 'id-card-outline',
};

export default function DocumentRow({ document }) {
  const navigation = useNavigation();
  return (
    <ListRow
      icon={KIND_ICONS[document.kind]}
      title={document.title}
      subtitle={joinDetails(
        document.kind === 'statement' && 'Statement',
        formatFullDate(convertInstantToDeviceTime(document.createdAt)),
        formatCount(document.pages, 'page'),
      )}
      onPress={() => navigation.navigate('DocumentViewer', { documentId: document.id })}
    />
  );
}
