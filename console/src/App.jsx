import { hasAnyRole, STAFF_ROLES } from '@aurelane/domain/roles';
import { Center, Loader } from '@mantine/core';
import { onAuthStateChanged, signOut } from 'firebase/auth';
import { use, useCallback, useEffect, useState } from 'react';
import { RouterProvider } from 'react-router';

import { ErrorState } from './components/states';
import { ClientContext, StaffContext } from './data/contexts';
import { useRecord } from './data/useRecords';
import { router } from './navigation/router';
import SignInPage from './pages/signIn/SignInPage';

function SessionPlaceholder({ error, retry }) {
  return (
    <Center h="100vh">
      {error ? <ErrorState error={error} onRetry={retry} /> : <Loader role="status" aria-label="Loading" />}
    </Center>
  );
}

function StaffSession({ userId, onAccessDenied }) {
  const { data: account, error, retry } = useRecord(`users/${userId}`);
  const isDenied = account ? !hasAnyRole(account.roles, STAFF_ROLES) : error?.code === 'permission-denied';

  useEffect(() => {
    if (isDenied) {
      onAccessDenied();
    }
  }, [isDenied, onAccessDenied]);

  if (!account || isDenied) {
    return <SessionPlaceholder error={isDenied ? null : error} retry={retry} />;
  }
  return (
    <StaffContext value={account}>
      <RouterProvider router={router} />
    </StaffContext>
  );
}

export default function App() {
  const { auth } = use(ClientContext);
  const [user, setUser] = useState(undefined);
  const [isAccessDenied, setIsAccessDenied] = useState(false);

  useEffect(() => onAuthStateChanged(auth, setUser), [auth]);

  const denyAccess = useCallback(() => {
    setIsAccessDenied(true);
    signOut(auth);
  }, [auth]);

  if (user === undefined) {
    return <SessionPlaceholder />;
  }
  if (user === null) {
    return <SignInPage isAccessDenied={isAccessDenied} onAttempt={() => setIsAccessDenied(false)} />;
  }
  return <StaffSession key={user.uid} userId={user.uid} onAccessDenied={denyAccess} />;
}
