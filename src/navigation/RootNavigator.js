import { usePendingLink } from './deepLinks';
import SignedInNavigator from './SignedInNavigator';
import SignedOutNavigator from './SignedOutNavigator';
import { useSessionState } from '../context/SessionContext';

export default function RootNavigator() {
  const { isRestored, session } = useSessionState();
  const pendingLink = usePendingLink();
  if (!isRestored) {
    return null;
  }
  // The key discards all component state when the account changes.
  return session ? <SignedInNavigator key={session.userId} pendingLink={pendingLink} /> : <SignedOutNavigator />;
}
