import { crc32, deflateSync } from 'node:zlib';

import { extractPdfText } from '../support/pdfInspection';
import { requireNative } from '../support/requireNative';

const { renderContractPdf } = requireNative('./functions/src/pdf/renderContractPdf.js');
const { isValidSignaturePng } = requireNative('./functions/src/pdf/signatureImage.js');

const TERMS_HASH = '9f86d081884c7d659a2feaa0c55ad015a3bf4f1b2b0b822cd15d6c15b0ff0a08';

function encodeUint32(value) {
  const bytes = Buffer.alloc(4);
  bytes.writeUInt32BE(value);
  return bytes;
}

function encodeChunk(type, data) {
  const body = Buffer.concat([Buffer.from(type), data]);
  return Buffer.concat([encodeUint32(data.length), body, encodeUint32(crc32(body))]);
}

/** Builds a PNG whose checksums are valid, whatever its `pixelData`. The default format is 8-bit RGBA. */
function createPng({ width = 30, height = 10, bitDepth = 8, colorType = 6, pixelData } = {}) {
  const format = Buffer.from([bitDepth, colorType, 0, 0, 0]);
  return Buffer.concat([
    Buffer.from('89504e470d0a1a0a', 'hex'),
    encodeChunk('IHDR', Buffer.concat([encodeUint32(width), encodeUint32(height), format])),
    encodeChunk('IDAT', pixelData ?? deflateSync(Buffer.alloc((width * 4 + 1) * height))),
    encodeChunk('IEND', Buffer.alloc(0)),
  ]);
}

function renderContract(overrides) {
  return renderContractPdf({
    operator: { legalName: 'Aurelane Aviation LLC', address: '1 Hangar Road, Teterboro' },
    customer: { name: 'Łukasz Żółć', email: 'lukasz@example.com' },
    contractNumber: 'JC-0007',
    terms: { title: 'Jet Card agreement', sections: [{ heading: '1. Hours', body: 'The card holds 25 hours.' }] },
    termsHash: TERMS_HASH,
    signerName: 'Ольга Иванова',
    signedAt: Date.UTC(2027, 0, 5, 14, 32),
    signaturePng: createPng(),
    ...overrides,
  });
}

describe('renderContractPdf', () => {
  let text;

  beforeAll(async () => {
    text = await extractPdfText((await renderContract()).bytes);
  });

  it.each([
    ['title and number', 'Jet Card agreement JC-0007'],
    ['customer', 'Łukasz Żółć'],
    ['terms', '1. Hours The card holds 25 hours.'],
    ['signer', 'Ольга Иванова'],
    ['signing time in UTC', 'Jan 5, 2027 2:32 PM UTC'],
    ['hash of the terms', TERMS_HASH],
  ])('prints the %s', (_name, expected) => {
    expect(text).toContain(expected);
  });

  it('transliterates a name in a script that the font lacks', async () => {
    const { bytes } = await renderContract({ signerName: '王伟' });

    expect(await extractPdfText(bytes)).toContain('WangWei');
  });

  it('embeds the drawn signature', async () => {
    const { bytes } = await renderContract({ signaturePng: createPng({ width: 777 }) });

    expect(bytes.toString('latin1')).toContain('/Width 777');
  });

  it('continues a section that is longer than a page', async () => {
    const sections = [{ heading: '1. Hours', body: 'Hours are debited after each flight. '.repeat(300) }];

    const { bytes } = await renderContract({ terms: { title: 'Jet Card agreement', sections } });

    expect((await extractPdfText(bytes)).match(/debited/g)).toHaveLength(300);
  });

  it('rejects a damaged signaturePng', async () => {
    const signaturePng = createPng({ pixelData: Buffer.from('damaged') });

    await expect(renderContract({ signaturePng })).rejects.toThrow('signaturePng must be a PNG');
  });
});

describe('isValidSignaturePng', () => {
  it('accepts a PNG that is 4,096 pixels wide', () => {
    expect(isValidSignaturePng(createPng({ width: 4096 }))).toBe(true);
  });

  it.each([
    ['an empty file', Buffer.alloc(0)],
    ['a JPEG', Buffer.from('ffd8ffe000104a46494600', 'hex')],
    ['a truncated file', createPng().subarray(0, -20)],
    ['a wrong checksum', Buffer.concat([createPng().subarray(0, -4), encodeUint32(0)])],
    ['a width of 4,097', createPng({ width: 4097 })],
    ['a height of 4,097', createPng({ height: 4097 })],
    ['a width of 0', createPng({ width: 0 })],
    ['an unknown colour type', createPng({ colorType: 5 })],
    ['a bit depth that its colour type does not allow', createPng({ bitDepth: 1 })],
    ['pixel data that does not inflate', createPng({ pixelData: Buffer.from('damaged') })],
    ['missing rows', createPng({ pixelData: deflateSync(Buffer.alloc(200)) })],
    ['an unknown row filter', createPng({ width: 1, height: 1, pixelData: deflateSync(Buffer.alloc(5, 9)) })],
    ['far more pixel data than its size needs', createPng({ pixelData: deflateSync(Buffer.alloc(1_000_000)) })],
  ])('rejects %s', (_name, bytes) => {
    expect(isValidSignaturePng(bytes)).toBe(false);
  });
});
