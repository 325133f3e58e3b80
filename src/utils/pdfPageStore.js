import { createStore } from 'zustand/vanilla';

/** Returns `pageNumber` and its neighbours, in the order in which they should be rendered. */
export function getAdjacentPageNumbers(pageNumber, pageCount) {
  return [pageNumber, ...[pageNumber + 1, pageNumber - 1].filter((number) => number >= 1 && number <= pageCount)];
}

function getRequiredPageNumbers({ pageNumber, pageCount, zoomedRegion }) {
  return zoomedRegion ? [pageNumber] : getAdjacentPageNumbers(pageNumber, pageCount);
}

/**
 * Holds at most three full-size images: the current page and its neighbours or, while zoomed in, the current page and
 * a sharp `detail` of its visible region. `pages` maps a page number to its image or to `{ hasFailed: true }`.
 */
export function createPdfPageStore(client) {
  let currentView = null;
  let lastTask = Promise.resolve();

  function renderImage({ maxWidth, maxHeight }, pageNumber, region) {
    return client.sendRequest('renderPage', { pageNumber, maxWidth, maxHeight, region });
  }

  return createStore((set, get) => {
    function releaseImages(view) {
      const { pages, detail } = get();
      const retainedNumbers = getRequiredPageNumbers(view).filter((number) => pages[number]?.uri);
      set({
        pages: Object.fromEntries(retainedNumbers.map((number) => [number, pages[number]])),
        detail: view.zoomedRegion && detail?.pageNumber === view.pageNumber ? detail : null,
      });
    }

    async function loadPage(view, pageNumber) {
      const page = await renderImage(view, pageNumber).catch(() => ({ hasFailed: true }));
      if (getRequiredPageNumbers(currentView).includes(pageNumber)) {
        set({ pages: { ...get().pages, [pageNumber]: page } });
      }
    }

    async function loadDetail(view) {
      // Without a detail, the enlarged page image remains readable.
      const image = await renderImage(view, view.pageNumber, view.zoomedRegion).catch(() => null);
      if (image && view === currentView) {
        set({ detail: { ...image, pageNumber: view.pageNumber } });
      }
    }

    async function loadMissingImages(view) {
      for (const pageNumber of getRequiredPageNumbers(view)) {
        if (view === currentView && !get().pages[pageNumber]) {
          await loadPage(view, pageNumber);
        }
      }
      if (view === currentView && view.zoomedRegion) {
        await loadDetail(view);
      }
    }

    return {
      pages: {},
      detail: null,

      /**
       * Releases the images that `view` does not need, then renders its missing ones until another view replaces it.
       * `view` is `{ pageNumber, pageCount, maxWidth, maxHeight, zoomedRegion }`, with the size in pixels.
       */
      loadView(view) {
        currentView = view;
        releaseImages(view);
        lastTask = lastTask.then(() => loadMissingImages(view));
        return lastTask;
      },
    };
  });
}
