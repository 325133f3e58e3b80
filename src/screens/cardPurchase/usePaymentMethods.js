import { useEffect, useState } from 'react';

import { useIsOnline } from '../../context/queryHooks';
import { useServices } from '../../context/ServicesContext';

/** Returns the provider's payment methods, in the shape of a query result. */
export function usePaymentMethods() {
  const { functions } = useServices();
  const isOnline = useIsOnline();
  const [result, setResult] = useState({ status: 'loading', records: [] });
  const isLoading = result.status === 'loading';

  useEffect(() => {
    if (isOnline && isLoading) {
      functions.callFunction('listPaymentMethods', {}).then(
        ({ methods }) => setResult({ status: 'ready', records: methods }),
        () => setResult({ status: 'error', records: [] }),
      );
    }
  }, [functions, isOnline, isLoading]);

  return {
    ...result,
    status: isLoading && !isOnline ? 'offline' : result.status,
    retryQuery: () => setResult({ status: 'loading', records: [] }),
  };
}
