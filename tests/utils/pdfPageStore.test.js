import fc from 'fast-check';

import { createPdfPageStore } from '../../src/utils/pdfPageStore';

const REGION = { x: 0, y: 0, width: 0.5, height: 0.5 };

function createTestStore() {
  const renderedNumbers = [];
  const store = createPdfPageStore({
    async sendRequest(_method, { pageNumber }) {
      renderedNumbers.push(pageNumber);
      return { uri: `page-${pageNumber}` };
    },
  });
  return { store, renderedNumbers, loadView: (view) => store.getState().loadView({ pageCount: 10, ...view }) };
}

describe('createPdfPageStore', () => {
  it('renders the current page first, and only one more page after a page turn', async () => {
    const { loadView, renderedNumbers } = createTestStore();

    await loadView({ pageNumber: 5 });
    await loadView({ pageNumber: 6 });

    expect(renderedNumbers).toEqual([5, 6, 4, 7]);
  });

  it('skips a view that was replaced before it was rendered', async () => {
    const { loadView, renderedNumbers } = createTestStore();

    loadView({ pageNumber: 3 });
    await loadView({ pageNumber: 10 });

    expect(renderedNumbers).toEqual([10, 9]);
  });

  it('holds at most three images through any sequence of views', async () => {
    const stepArbitrary = fc.record({
      pageNumber: fc.integer({ min: 1, max: 10 }),
      zoomedRegion: fc.constantFrom(null, REGION),
      shouldFinish: fc.boolean(),
    });

    await fc.assert(
      fc.asyncProperty(fc.array(stepArbitrary, { minLength: 1 }), async (steps) => {
        const { store, loadView } = createTestStore();
        const imageCounts = [];
        store.subscribe(({ pages, detail }) => imageCounts.push(Object.keys(pages).length + (detail ? 1 : 0)));

        for (const { shouldFinish, ...view } of steps) {
          const task = loadView(view);
          await (shouldFinish ? task : Promise.resolve());
        }

        expect(Math.max(...imageCounts)).toBeLessThanOrEqual(3);
      }),
    );
  });
});
