import { countMissingNames, findReadinessIssue } from '@aurelane/domain/passengerReadiness';
import { formatCount } from '@aurelane/domain/text';
import { useNavigation } from '@react-navigation/native';

import { usePassengers } from './usePassengers';
import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import StatusChip from '../../components/StatusChip';

/** Shows whether each passenger of `manifest` is ready for `legs`. Each row opens its fix. */
export default function ReadinessList({ manifest, legs, shouldHideReady = false, onAddNames }) {
  const navigation = useNavigation();
  const rows = usePassengers()
    .records.filter(({ id }) => manifest.passengerIds.includes(id))
    .map((passenger) => ({ passenger, issue: findReadinessIssue(passenger, legs) }))
    .filter(({ issue }) => issue || !shouldHideReady);
  const missingNameCount = onAddNames ? countMissingNames(manifest) : 0;

  if (rows.length === 0 && missingNameCount === 0) {
    return null;
  }
  return (
    <RowGroup>
      {rows.map(({ passenger, issue }) => (
        <ListRow
          key={passenger.id}
          title={passenger.fullName}
          subtitle={issue?.code === 'passport-validity' && 'Some countries need six months left on a passport.'}
          badge={
            issue ? (
              <StatusChip label={issue.label} tone={issue.isAdvice ? 'accent' : 'danger'} />
            ) : (
              <StatusChip label="Ready" tone="success" />
            )
          }
          onPress={() =>
            navigation.navigate(issue?.code === 'no-scan' ? 'ScanDocument' : 'PassengerEditor', {
              passengerId: passenger.id,
            })
          }
        />
      ))}
      {missingNameCount > 0 && (
        <ListRow
          title={`${formatCount(missingNameCount, 'name')} still to add`}
          subtitle="Any time before departure"
          badge={<StatusChip label="Add" tone="accent" />}
          onPress={onAddNames}
        />
      )}
    </RowGroup>
  );
}
