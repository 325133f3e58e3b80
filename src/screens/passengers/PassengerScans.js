import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import SectionTitle from '../../components/SectionTitle';
import { useMutations } from '../../context/mutationHooks';
import { useQuery } from '../../context/queryHooks';
import { createScansQuery } from '../../stores/queries';
import DocumentRow from '../documents/DocumentRow';
import MutationCard from '../unsentChanges/MutationCard';

export default function PassengerScans({ passengerId, scanAction }) {
  const { records, hasMore, loadNextPage } = useQuery(createScansQuery(passengerId));
  const unsentScans = useMutations('uploadScan').filter(
    ({ input, status }) => input.passengerId === passengerId && status !== 'sent',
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
        <ListRow icon="scan-outline" title={scanAction.label} onPress={scanAction.startScan} />
      </RowGroup>
    </>
  );
}
