import { useBeforeUnload, useBlocker } from 'react-router';

/** Holds navigation and reload while `hasUnsavedInput`, and returns the router's blocker. */
export function useUnsavedGuard(hasUnsavedInput) {
  useBeforeUnload((event) => {
    if (hasUnsavedInput) {
      event.preventDefault();
    }
  });
  return useBlocker(hasUnsavedInput);
}
