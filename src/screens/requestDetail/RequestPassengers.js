import { formatCount } from '@aurelane/domain/text';
import { useNavigation } from '@react-navigation/native';

import SectionTitle from '../../components/SectionTitle';
import ReadinessList from '../passengers/ReadinessList';

export default function RequestPassengers({ request }) {
  const navigation = useNavigation();
  const openEditor = () => navigation.navigate('Manifest', { recordType: 'request', recordId: request.id });

  return (
    <>
      <SectionTitle title={formatCount(request.paxCount, 'passenger')} actionLabel="Edit" onAction={openEditor} />
      <ReadinessList manifest={request} legs={request.legs} onAddNames={openEditor} />
    </>
  );
}
