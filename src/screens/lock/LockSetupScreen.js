import LockLayout from './LockLayout';
import Button from '../../components/Button';
import { useLock } from '../../context/lockHooks';
import { useAction } from '../common/useAction';

export default function LockSetupScreen() {
  const { setLockEnabled, skipSetup } = useLock();
  const { runAction, errorMessage } = useAction((shouldEnable) => (shouldEnable ? setLockEnabled(true) : skipSetup()), {
    hasSuccessFeedback: false,
  });

  return (
    <LockLayout
      title="Keep your trips private"
      message={
        errorMessage ??
        'Ask for your face or fingerprint each time Aurelane opens. You can change this in Profile Settings.'
      }
    >
      <Button label="Turn on the lock" onPress={() => runAction(true)} />
      <Button label="Not now" variant="quiet" onPress={() => runAction(false)} />
    </LockLayout>
  );
}
