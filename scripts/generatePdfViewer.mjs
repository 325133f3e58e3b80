// Assembles pdf.js, its fonts and character maps, and the page script into assets/generated/pdfViewer.html.
import { createHash } from 'node:crypto';
import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';

const PACKAGE_URL = import.meta.resolve('pdfjs-dist/package.json');
const PAGE_SCRIPT_URL = new URL('../src/services/pdfPage/pageScript.js', import.meta.url);
const OUTPUT_DIRECTORY = `${import.meta.dirname}/../assets/generated`;
const MODULE_PATHS = ['legacy/build/pdf.min.mjs', 'legacy/build/pdf.worker.min.mjs'];
const BINARY_DIRECTORIES = ['standard_fonts', 'cmaps'];

/** Returns an inert element that holds a file of pdfjs-dist as a JSON string, with `filePath` as its ID. */
function embedFile(filePath, encoding) {
  const json = JSON.stringify(readFileSync(new URL(filePath, PACKAGE_URL), encoding));
  return `<script type="application/json" id="${filePath}">${json.replaceAll('<', '\\u003c')}</script>`;
}

function embedDirectory(directory) {
  return readdirSync(new URL(directory, PACKAGE_URL)).map((fileName) =>
    embedFile(`${directory}/${fileName}`, fileName.startsWith('LICENSE') ? 'utf8' : 'base64'),
  );
}

// An HTML parser normalizes line endings before the browser compares the script with its hash.
const pageScript = readFileSync(PAGE_SCRIPT_URL, 'utf8').replaceAll('\r\n', '\n');
const contentSecurityPolicy = [
  "default-src 'none'",
  `script-src 'sha256-${createHash('sha256').update(pageScript).digest('base64')}' blob:`,
  'worker-src blob:',
  'font-src data:',
  "base-uri 'none'",
  "form-action 'none'",
].join('; ');

const html = `<!doctype html>
<html>
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${contentSecurityPolicy}">
</head>
<body>
${MODULE_PATHS.map((filePath) => embedFile(filePath, 'utf8')).join('\n')}
${BINARY_DIRECTORIES.flatMap(embedDirectory).join('\n')}
<script type="module">${pageScript}</script>
</body>
</html>
`;

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
writeFileSync(`${OUTPUT_DIRECTORY}/pdfViewer.html`, html);
