import PassengerEditor from './PassengerEditor';
import { usePassenger } from './usePassengers';
import FallbackScreen from '../common/FallbackScreen';

/** Edits `passengerId`, or adds a passenger. A caller that needs the new passenger's ID passes `newPassengerId`. */
export default function PassengerEditorScreen({ route }) {
  const { passengerId, newPassengerId } = route.params ?? {};
  const result = usePassenger(passengerId);
  if (passengerId && !result.record) {
    return <FallbackScreen title="Passenger" result={result} shape="row" />;
  }
  return <PassengerEditor passenger={result.record} newPassengerId={newPassengerId} />;
}
