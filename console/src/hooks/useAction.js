import { use, useTransition } from 'react';

import { ClientContext } from '../data/contexts';
import { showFailure } from '../utils/toasts';

/** Runs `action(client)` for a button that has no form, and shows a failure as a toast. */
export function useAction(action) {
  const client = use(ClientContext);
  const [isPending, startTransition] = useTransition();
  return { isPending, runAction: () => startTransition(() => action(client).catch(showFailure)) };
}
