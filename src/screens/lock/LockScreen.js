import { formatCount } from '@aurelane/domain/text';

import LockLayout from './LockLayout';
import Button from '../../components/Button';
import { useLock } from '../../context/lockHooks';
import { useSessionState } from '../../context/SessionContext';
import { MAX_UNLOCK_FAILURE_COUNT } from '../../stores/lockStore';
import { useAction } from '../common/useAction';

export default function LockScreen() {
  const { failureCount, unlockApp } = useLock();
  const { signOut } = useSessionState();
  const unlock = useAction(unlockApp, { hasSuccessFeedback: false });
  const remainingTries = formatCount(MAX_UNLOCK_FAILURE_COUNT - failureCount, 'try', 'tries');
  const message =
    failureCount > 0
      ? `Not recognised. ${remainingTries} left before you are signed out.`
      : 'Use your face, fingerprint or passcode.';

  return (
    <LockLayout title="Aurelane is locked" message={unlock.errorMessage ?? message}>
      <Button label="Unlock" onPress={unlock.runAction} />
      <Button label="Sign out" variant="quiet" onPress={signOut} />
    </LockLayout>
  );
}
