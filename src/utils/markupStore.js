import { createStore } from 'zustand/vanilla';

import { parseMarkup, serializeMarkup } from './markupFormat';

const MAX_UNDO_COUNT = 100;

/**
 * Holds one document's marks and saves each change. `status` is "loading", "ready" or "failed". Changes are ignored
 * unless it is "ready", so markup that could not be read is never overwritten.
 */
export function createMarkupStore() {
  let storage = null;
  let lastSave = Promise.resolve();
  let savedMarks = [];

  return createStore((set, get) => {
    async function saveLatestMarks() {
      const { marks } = get();
      try {
        if (marks !== savedMarks) {
          await storage.saveMarkup(serializeMarkup(marks));
          savedMarks = marks;
        }
        set({ hasSaveFailed: false });
      } catch {
        set({ hasSaveFailed: true });
      }
    }

    function changeMarks(nextMarks) {
      const { status, marks, undoStack, saveMarks } = get();
      if (status === 'ready') {
        set({ marks: nextMarks, undoStack: [...undoStack, marks].slice(-MAX_UNDO_COUNT) });
        saveMarks();
      }
    }

    return {
      status: 'loading',
      marks: savedMarks,
      undoStack: [],
      hasSaveFailed: false,

      /** Sets `{ loadMarkup, saveMarkup }`, which read and write the JSON text. */
      setStorage(nextStorage) {
        storage = nextStorage;
      },

      async loadMarks() {
        set({ status: 'loading' });
        try {
          savedMarks = parseMarkup(await storage.loadMarkup());
          set({ status: 'ready', marks: savedMarks });
        } catch {
          set({ status: 'failed' });
        }
      },

      /** Saves any unsaved marks. Saves run one at a time, so an older one cannot finish last. */
      saveMarks() {
        lastSave = lastSave.then(saveLatestMarks);
        return lastSave;
      },

      /** Adds `mark`, or replaces the mark that has its ID. */
      putMark: (mark) => changeMarks([...get().marks.filter(({ id }) => id !== mark.id), mark]),

      removeMarks: (markIds) => changeMarks(get().marks.filter(({ id }) => !markIds.includes(id))),

      undoChange() {
        const { undoStack, saveMarks } = get();
        if (undoStack.length > 0) {
          set({ marks: undoStack.at(-1), undoStack: undoStack.slice(0, -1) });
          saveMarks();
        }
      },
    };
  });
}
