import Button from '../../components/Button';
import { useProfile } from '../../context/queryHooks';
import { useSessionState } from '../../context/SessionContext';
import ConciergeCard from '../common/ConciergeCard';
import Screen from '../common/Screen';

export default function AccountScreen() {
  const { email } = useProfile();
  const { signOut } = useSessionState();
  return (
    <Screen title="Account" subtitle={email}>
      <ConciergeCard shouldShowPhone />
      <Button label="Sign out" variant="neutral" onPress={signOut} />
    </Screen>
  );
}
