import { ID_TYPE_LABELS } from '@aurelane/domain/passenger';
import { getGivenName } from '@aurelane/domain/text';

import Scanner from './Scanner';
import FallbackScreen from '../common/FallbackScreen';
import { usePassenger } from '../passengers/usePassengers';

export default function ScanDocumentScreen({ route }) {
  const result = usePassenger(route.params.passengerId);
  const passenger = result.record;
  if (!passenger) {
    return <FallbackScreen title="Scan document" result={result} />;
  }
  return (
    <Scanner
      passenger={passenger}
      title={`${getGivenName(passenger.fullName)}’s ${ID_TYPE_LABELS[passenger.idType].toLowerCase()}`}
    />
  );
}
