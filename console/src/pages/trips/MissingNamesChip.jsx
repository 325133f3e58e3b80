import { countMissingNames } from '@aurelane/domain/passengerReadiness';
import { formatCount } from '@aurelane/domain/text';

import Chip from '../../components/Chip';

export default function MissingNamesChip({ trip }) {
  const missingNameCount = countMissingNames(trip);
  return missingNameCount > 0 && <Chip tone="accent" label={`${formatCount(missingNameCount, 'name')} missing`} />;
}
