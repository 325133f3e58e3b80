import SignedInNavigator from './SignedInNavigator';
import SignedOutNavigator from './SignedOutNavigator';
import { useSessionState } from '../context/SessionContext';

export default function RootNavigator() {
  const { isRestored, session } = useSessionState();
  if (!isRestored) {
    return null;
  }
  // The key discards all component state when the account changes.
  return session ? <SignedInNavigator key={session.userId} /> : <SignedOutNavigator />;
}
