import { formatMaskedId } from '@aurelane/domain/passenger';

import Avatar from '../../components/Avatar';
import ListRow from '../../components/ListRow';

export default function PassengerRow({ passenger, ...rowProps }) {
  return (
    <ListRow
      leading={<Avatar name={passenger.fullName} />}
      title={passenger.fullName}
      subtitle={formatMaskedId(passenger)}
      {...rowProps}
    />
  );
}
