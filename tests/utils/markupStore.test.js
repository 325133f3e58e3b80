import { createMarkupStore } from '../../src/utils/markupStore';

const createNote = (id, text = 'Check') => ({ id, type: 'note', pageNumber: 1, point: [0.5, 0.5], text });

async function loadStore({ json = null, saveMarkup = jest.fn() } = {}) {
  const store = createMarkupStore();
  store.getState().setStorage({ loadMarkup: async () => json, saveMarkup });
  await store.getState().loadMarks();
  return { store, saveMarkup, ...store.getState() };
}

describe('createMarkupStore', () => {
  it('loads the marks that another store saved', async () => {
    const { putMark, saveMarks, saveMarkup } = await loadStore();
    putMark(createNote('a'));
    await saveMarks();

    const { marks } = await loadStore({ json: saveMarkup.mock.lastCall[0] });

    expect(marks).toEqual([createNote('a')]);
  });

  it.each([
    ['malformed JSON', '{"version":1,'],
    ['a later version', '{"version":2,"marks":[]}'],
  ])('never overwrites %s', async (_description, json) => {
    const { status, putMark, saveMarks, saveMarkup } = await loadStore({ json });

    putMark(createNote('a'));
    await saveMarks();

    expect(status).toBe('failed');
    expect(saveMarkup).not.toHaveBeenCalled();
  });

  it('replaces the mark that has the same ID', async () => {
    const { store, putMark } = await loadStore();

    putMark(createNote('a', 'First'));
    putMark(createNote('a', 'Second'));

    expect(store.getState().marks).toEqual([createNote('a', 'Second')]);
  });

  it('saves an undo only after the save in progress has finished', async () => {
    let finishSave;
    const saveMarkup = jest.fn().mockReturnValueOnce(new Promise((resolve) => (finishSave = resolve)));
    const { putMark, undoChange } = await loadStore({ saveMarkup });
    putMark(createNote('a'));
    await new Promise(setImmediate);

    undoChange();
    await new Promise(setImmediate);
    expect(saveMarkup).toHaveBeenCalledTimes(1);
    finishSave();
    await new Promise(setImmediate);

    expect(saveMarkup).toHaveBeenLastCalledWith('{"version":1,"marks":[]}');
  });
});
