// Runs inside the WebView, and converts PDF pages to images. scripts/generatePdfViewer.mjs inlines it beside pdf.js.
// src/utils/pdfRendererClient.js describes the messages.

const MAX_READ_BYTE_COUNT = 512 * 1024;
const JPEG_QUALITY = 0.92;
const FULL_PAGE_REGION = { x: 0, y: 0, width: 1, height: 1 };

const readResolvers = new Map();
let nextReadId = 0;
let pdfDocument = null;

function sendMessage(message) {
  window.ReactNativeWebView.postMessage(JSON.stringify(message));
}

const decodeBase64 = (base64) => Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
const getEmbeddedFile = (filePath) => JSON.parse(document.getElementById(filePath).textContent);

function createModuleUrl(filePath) {
  return URL.createObjectURL(new Blob([getEmbeddedFile(filePath)], { type: 'text/javascript' }));
}

class EmbeddedFontFactory {
  async fetch({ filename }) {
    return decodeBase64(getEmbeddedFile(`standard_fonts/${filename}`));
  }
}

class EmbeddedCMapFactory {
  async fetch({ name }) {
    return { cMapData: decodeBase64(getEmbeddedFile(`cmaps/${name}.bcmap`)), isCompressed: true };
  }
}

/** Reads a range of the PDF from the app, in messages small enough not to stall the app's JavaScript thread. */
async function readRange(begin, end) {
  const bytes = new Uint8Array(end - begin);
  for (let offset = begin; offset < end; offset += MAX_READ_BYTE_COUNT) {
    const id = nextReadId++;
    const base64 = await new Promise((resolve) => {
      readResolvers.set(id, resolve);
      sendMessage({ type: 'read', id, begin: offset, end: Math.min(end, offset + MAX_READ_BYTE_COUNT) });
    });
    readResolvers.delete(id);
    bytes.set(decodeBase64(base64), offset - begin);
  }
  return bytes;
}

async function openDocument({ byteLength }) {
  const pdfjs = await import(createModuleUrl('legacy/build/pdf.min.mjs'));
  pdfjs.GlobalWorkerOptions.workerSrc = createModuleUrl('legacy/build/pdf.worker.min.mjs');
  const range = new pdfjs.PDFDataRangeTransport(byteLength, null);
  range.requestDataRange = async (begin, end) => range.onDataRange(begin, await readRange(begin, end));
  try {
    pdfDocument = await pdfjs.getDocument({
      range,
      disableAutoFetch: true,
      disableStream: true,
      isEvalSupported: false,
      // Android has no font with the metrics of Helvetica or Times.
      useSystemFonts: false,
      StandardFontDataFactory: EmbeddedFontFactory,
      CMapReaderFactory: EmbeddedCMapFactory,
    }).promise;
    sendMessage({ type: 'opened', pageCount: pdfDocument.numPages });
  } catch (error) {
    sendMessage({ type: 'openFailed', reason: error.name === 'PasswordException' ? 'password-protected' : 'damaged' });
  }
}

/** Renders `region`, in fractions of the page, at the largest size that fits `maxWidth` × `maxHeight` pixels. */
async function renderPage({ pageNumber, maxWidth, maxHeight, region = FULL_PAGE_REGION }) {
  const page = await pdfDocument.getPage(pageNumber);
  const { width, height } = page.getViewport({ scale: 1 });
  const scale = Math.min(maxWidth / (width * region.width), maxHeight / (height * region.height));
  const viewport = page.getViewport({ scale, offsetX: -region.x * width * scale, offsetY: -region.y * height * scale });
  const canvas = document.createElement('canvas');
  canvas.width = Math.max(1, Math.round(viewport.width * region.width));
  canvas.height = Math.max(1, Math.round(viewport.height * region.height));
  try {
    await page.render({ canvasContext: canvas.getContext('2d', { willReadFrequently: true }), viewport }).promise;
    return { uri: canvas.toDataURL('image/jpeg', JPEG_QUALITY), aspectRatio: width / height, region };
  } finally {
    // WebKit counts a canvas against its memory limit until it is resized or collected.
    canvas.width = 0;
    canvas.height = 0;
    page.cleanup();
  }
}

async function extractText({ pageNumber }) {
  const page = await pdfDocument.getPage(pageNumber);
  const { items } = await page.getTextContent();
  return items.map(({ str, hasEOL }) => (hasEOL ? `${str}\n` : str)).join('');
}

const METHODS = { renderPage, extractText };

const MESSAGE_HANDLERS = {
  open: (message) => openDocument(message).catch(() => sendMessage({ type: 'openFailed', reason: 'renderer-failed' })),
  bytes: ({ id, base64 }) => readResolvers.get(id)(base64),
  request: ({ id, method, parameters }) =>
    METHODS[method](parameters).then(
      (result) => sendMessage({ type: 'response', id, result }),
      (error) => sendMessage({ type: 'response', id, errorName: error.name }),
    ),
};

function receiveMessage({ data }) {
  const message = JSON.parse(data);
  MESSAGE_HANDLERS[message.type](message);
}

// pdf.js paces rendering with animation frames, which a WebView that is not drawn may never receive.
window.requestAnimationFrame = (callback) => setTimeout(callback);
window.cancelAnimationFrame = (timerId) => clearTimeout(timerId);

// iOS dispatches messages on `window` and Android on `document`. A capturing listener receives both.
window.addEventListener('message', receiveMessage, { capture: true });
sendMessage({ type: 'ready' });
