import { MAX_SCAN_PAGE_COUNT } from '@aurelane/domain/limits';
import { useState } from 'react';

import { useServices } from '../../context/ServicesContext';
import { buildScanPage } from '../../utils/scanPages';

/** The pages of a scan in progress. While `retakeIndex` is not −1, the next image replaces that page. */
export function useScanPages() {
  const { createId, haptics } = useServices();
  const [pages, setPages] = useState([]);
  const [retakeId, setRetakeId] = useState(null);
  const retakeIndex = pages.findIndex(({ id }) => id === retakeId);
  const freePageCount = retakeIndex === -1 ? MAX_SCAN_PAGE_COUNT - pages.length : 1;

  function addImages(images) {
    const newPages = images.slice(0, freePageCount).map((image) => buildScanPage(createId(), image));
    if (newPages.length === 0) {
      return;
    }
    setPages((currentPages) =>
      retakeIndex === -1
        ? [...currentPages, ...newPages].slice(0, MAX_SCAN_PAGE_COUNT)
        : currentPages.map((page) => (page.id === retakeId ? newPages[0] : page)),
    );
    setRetakeId(null);
    if (newPages.some((page) => page.defects.length > 0)) {
      haptics.playError();
    } else {
      haptics.playSuccess();
    }
  }

  function movePage(pageIndex, offset) {
    const movedPages = [...pages];
    movedPages.splice(pageIndex + offset, 0, ...movedPages.splice(pageIndex, 1));
    setPages(movedPages);
  }

  return {
    pages,
    retakeIndex,
    freePageCount,
    failedIndex: pages.findIndex((page) => page.defects.length > 0),
    addImages,
    movePage,
    startRetake: (pageIndex) => setRetakeId(pages[pageIndex].id),
    cancelRetake: () => setRetakeId(null),
    removePage: (pageIndex) => setPages(pages.filter((_, index) => index !== pageIndex)),
  };
}
