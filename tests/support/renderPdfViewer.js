import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { Portal } from 'react-native-paper';

import FakePdfRenderer from './FakePdfRenderer';
import { requireNative } from './requireNative';
import { createFakeDevice } from '../../dev/fakeDevice';
import { ServicesContext } from '../../src/context/ServicesContext';
import PdfViewer from '../../src/screens/pdfViewer/PdfViewer';

const { createPdf } = requireNative('./benchmarks/viewer/samplePdfs.mjs');

// Inside the 16-point margins, a 400 × 500 page fills this viewport exactly.
const VIEWPORT = { width: 432, height: 500 };
const PAGE_SIZE = [400, 500];

/** Renders PdfViewer alone, on a generated PDF unless `bytes` is given, and returns its props. */
export async function renderPdfViewer({ pageCount = 3, PdfRenderer = FakePdfRenderer, ...overrides } = {}) {
  const services = { ...createFakeDevice(jest.fn()), PdfRenderer };
  const props = {
    bytes: await createPdf({ pageCount, size: PAGE_SIZE, drawPage: (document) => document.text('Agreement') }),
    loadMarkup: jest.fn().mockResolvedValue(null),
    saveMarkup: jest.fn().mockResolvedValue(),
    onPageChange: jest.fn(),
    onSaveFailureChange: jest.fn(),
    onShare: jest.fn(),
    ...overrides,
  };
  const Providers = ({ children }) => (
    <GestureHandlerRootView>
      <ServicesContext value={services}>
        <Portal.Host>{children}</Portal.Host>
      </ServicesContext>
    </GestureHandlerRootView>
  );
  render(<PdfViewer {...props} />, { wrapper: Providers });
  fireEvent(screen.getByTestId('pdf-viewport'), 'layout', { nativeEvent: { layout: VIEWPORT } });
  return props;
}

/** Renders PdfViewer and waits for its first page. */
export async function openPdfViewer(options) {
  const props = await renderPdfViewer(options);
  await screen.findByTestId('pdf-page-image');
  return props;
}

export async function performGesture(testId, events) {
  // Gesture Handler adopts the callbacks of the latest render asynchronously.
  await act(() => new Promise(setImmediate));
  await act(async () => fireGestureHandler(getByGestureTestId(testId), events));
}
