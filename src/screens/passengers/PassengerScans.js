import { ID_TYPE_LABELS } from '@aurelane/domain/passenger';
import { useNavigation } from '@react-navigation/native';

import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import SectionTitle from '../../components/SectionTitle';
import { useMutations } from '../../context/mutationHooks';
import { useQuery } from '../../context/queryHooks';
import { createScansQuery } from '../../stores/queries';
import DocumentRow from '../documents/DocumentRow';
import MutationCard from '../unsentChanges/MutationCard';

export default function PassengerScans({ passenger }) {
  const navigation = useNavigation();
  const { records, hasMore, loadNextPage } = useQuery(createScansQuery(passenger.id));
  const unsentScans = useMutations('uploadScan').filter(
    ({ input, status }) => input.passengerId === passenger.id && status !== 'sent',
  );

  return (
    <>
      <SectionTitle title="Scans" actionLabel="Show earlier" onAction={hasMore && loadNextPage} />
      {unsentScans.map((mutation) => (
        <MutationCard key={mutation.id} mutation={mutation} />
      ))}
      <RowGroup>
        {records.map((document) => (
          <DocumentRow key={document.id} document={document} />
        ))}
        <ListRow
          icon="scan-outline"
          title={`Scan ${ID_TYPE_LABELS[passenger.idType].toLowerCase()}`}
          onPress={() => navigation.navigate('ScanDocument', { passengerId: passenger.id })}
        />
      </RowGroup>
    </>
  );
}
