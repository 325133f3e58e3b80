import { useNavigation } from '@react-navigation/native';

import Button from '../../components/Button';
import { buildTripReference, useAskAbout } from '../messages/recordReferences';
import { buildRepeatDraft } from '../requestFlight/requestDrafts';

export default function ClosedRequestActions({ request }) {
  const navigation = useNavigation();
  const askAbout = useAskAbout();

  if (request.status === 'confirmed') {
    return <Button label="View flight" onPress={() => navigation.navigate('FlightDetail', { flightId: request.id })} />;
  }
  return (
    <>
      <Button
        label="Request other dates"
        onPress={() => navigation.navigate('RequestFlight', { draft: buildRepeatDraft(request) })}
      />
      <Button
        label="Ask about this"
        variant="neutral"
        onPress={() => askAbout(buildTripReference('request', request))}
      />
    </>
  );
}
