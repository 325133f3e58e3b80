import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { createMarkupStore } from '../../utils/markupStore';

/** Returns the state and actions of a markup store, which loads on mount and retries a failed save on unmount. */
export function useMarkup({ loadMarkup, saveMarkup }) {
  const [store] = useState(createMarkupStore);
  const markup = useStore(store);
  const { setStorage, loadMarks, saveMarks } = markup;

  useEffect(() => {
    setStorage({ loadMarkup, saveMarkup });
  }, [setStorage, loadMarkup, saveMarkup]);

  useEffect(() => {
    loadMarks();
    return () => {
      saveMarks();
    };
  }, [loadMarks, saveMarks]);

  return markup;
}
