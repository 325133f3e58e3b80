import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import PdfViewer from '../../src/screens/pdfViewer/PdfViewer';
import FakePdfRenderer from '../support/FakePdfRenderer';
import { openPdfViewer, performGesture, renderPdfViewer } from '../support/renderPdfViewer';
import { requireNative } from '../support/requireNative';
import { expectText, pressButton } from '../support/userActions';

const { createPdf } = requireNative('./benchmarks/viewer/samplePdfs.mjs');

const ZOOM_SETTLE_MS = 300;
const MAX_RESPONSE_COUNT = 10;

function terminateRenderer() {
  fireEvent(screen.getByTestId('pdf-renderer', { includeHiddenElements: true }), 'terminate');
}

function expectVisiblePage(pageNumber) {
  return waitFor(() =>
    expect(screen.getByTestId('pdf-page-image')).toHaveProp('source', { uri: `data:,page-${pageNumber}` }),
  );
}

describe('PdfViewer pages', () => {
  it('reports the first page and the page count', async () => {
    const { onPageChange } = await openPdfViewer({ pageCount: 6 });

    await waitFor(() => expect(onPageChange.mock.calls).toEqual([[{ pageNumber: 1, pageCount: 6 }]]));
  });

  it('shows the page whose thumbnail is pressed', async () => {
    await openPdfViewer({ pageCount: 6 });

    await pressButton('Go to page 5');

    await expectVisiblePage(5);
  });

  it.each([
    { name: 'a long swipe left', translationX: -300, velocityX: 0, expectedPageNumber: 2 },
    { name: 'a fast swipe left', translationX: -40, velocityX: -5000, expectedPageNumber: 2 },
    { name: 'a short, slow swipe left', translationX: -40, velocityX: 0, expectedPageNumber: 1 },
    { name: 'a swipe right', translationX: 300, velocityX: 0, expectedPageNumber: 1 },
  ])(
    'shows page $expectedPageNumber after $name on page 1',
    async ({ translationX, velocityX, expectedPageNumber }) => {
      await openPdfViewer();

      await performGesture('pdf-pan', [{ translationX: 0 }, { translationX, velocityX }]);

      await expectVisiblePage(expectedPageNumber);
    },
  );

  it.each([
    { testId: 'pdf-pinch', events: [{ scale: 1 }, { scale: 4 }], expectedHeight: 0.25 },
    { testId: 'pdf-double-tap', events: [], expectedHeight: 0.4 },
  ])('renders the visible region again after $testId', async ({ testId, events, expectedHeight }) => {
    const regions = [];
    function RecordingRenderer({ onMessage, ...props }) {
      function recordRegion(text) {
        regions.push(JSON.parse(text).result?.region);
        onMessage(text);
      }
      return <FakePdfRenderer {...props} onMessage={recordRegion} />;
    }
    await openPdfViewer({ PdfRenderer: RecordingRenderer });

    await performGesture(testId, events);

    await screen.findByTestId('pdf-detail-image');
    await waitFor(() => expect(regions.at(-1).height).toBeCloseTo(expectedHeight));
  });

  it('mounts only the first thumbnails of 100 pages', async () => {
    await openPdfViewer({ pageCount: 100 });

    expect(screen.getAllByRole('button', { name: /^Go to page/ }).length).toBeLessThan(20);
  });

  it('gives a screen reader the text of the page', async () => {
    await openPdfViewer({ pageCount: 3 });

    expect(
      await screen.findByRole('img', { name: 'Page 1 of 3', value: { text: 'Text of page 1' } }),
    ).toBeOnTheScreen();
  });

  it('calls no callback merely because its identity changed', async () => {
    const props = await openPdfViewer();
    await waitFor(() => expect(props.onPageChange).toHaveBeenCalled());
    const nextCallback = jest.fn();

    screen.rerender(
      <PdfViewer {...props} loadMarkup={nextCallback} saveMarkup={nextCallback} onPageChange={nextCallback} />,
    );

    expect(nextCallback).not.toHaveBeenCalled();
  });
});

describe('PdfViewer failures', () => {
  it.each([
    { title: 'This PDF is damaged', createBytes: () => Buffer.from('not a PDF') },
    { title: 'This PDF needs a password', createBytes: () => createPdf({ userPassword: 'secret' }) },
  ])('offers Share under "$title"', async ({ title, createBytes }) => {
    const { onShare } = await renderPdfViewer({ bytes: await createBytes() });
    await expectText(title);

    await pressButton('Share');

    expect(onShare).toHaveBeenCalledTimes(1);
  });

  it('renders a failed page again on Retry', async () => {
    let errorName = 'FormatError';
    const FailingRenderer = ({ onMessage, ...props }) => (
      <FakePdfRenderer {...props} onMessage={(text) => onMessage(JSON.stringify({ ...JSON.parse(text), errorName }))} />
    );
    await renderPdfViewer({ PdfRenderer: FailingRenderer });
    await expectText('We couldn’t show page 1');
    errorName = undefined;

    fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

    await expectVisiblePage(1);
  });

  it('stops requesting a failed page that was zoomed while loading', async () => {
    const pendingResponses = [];
    function FailingRenderer({ onMessage, ...props }) {
      function deferFailure(text) {
        const message = JSON.parse(text);
        if (message.type === 'response') {
          pendingResponses.push(() => onMessage(JSON.stringify({ ...message, errorName: 'FormatError' })));
        } else {
          onMessage(text);
        }
      }
      return <FakePdfRenderer {...props} onMessage={deferFailure} />;
    }
    await renderPdfViewer({ PdfRenderer: FailingRenderer, pageCount: 1 });
    await screen.findByRole('img', { name: 'Page 1 of 1' });
    await performGesture('pdf-pinch', [{ scale: 1 }, { scale: 4 }]);
    await act(() => new Promise((resolve) => setTimeout(resolve, ZOOM_SETTLE_MS)));

    for (let responseCount = 0; responseCount < MAX_RESPONSE_COUNT; responseCount++) {
      await act(async () => pendingResponses.shift()?.());
    }

    expect(pendingResponses).toEqual([]);
  });

  it('renders further pages after the content process is killed', async () => {
    await openPdfViewer({ pageCount: 6 });

    terminateRenderer();
    await pressButton('Go to page 6');

    await expectVisiblePage(6);
  });

  it('returns to the same page on Retry after three terminations in a row', async () => {
    await openPdfViewer();
    await pressButton('Go to page 3');

    terminateRenderer();
    terminateRenderer();
    terminateRenderer();
    await expectText('We couldn’t show this PDF');
    await pressButton('Retry');
    fireEvent(screen.getByTestId('pdf-viewport'), 'layout', { nativeEvent: { layout: { width: 390, height: 500 } } });

    await expectVisiblePage(3);
  });
});
