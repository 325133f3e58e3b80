import { decodeText } from '../../console/src/utils/decodeText';

describe('decodeText', () => {
  it.each([
    ['UTF-8', Buffer.from('Zürich')],
    ['UTF-8 with a byte order mark', Buffer.from('\uFEFFZürich')],
    ['UTF-16LE', Buffer.from('\uFEFFZürich', 'utf16le')],
    ['UTF-16BE', Buffer.from('\uFEFFZürich', 'utf16le').swap16()],
  ])('decodes %s', (_encoding, bytes) => {
    expect(decodeText(bytes)).toEqual({ text: 'Zürich', isEncodingAssumed: false });
  });

  it('assumes Windows-1252 for bytes that are not Unicode', () => {
    expect(decodeText(Buffer.from('Zürich', 'latin1'))).toEqual({ text: 'Zürich', isEncodingAssumed: true });
  });
});
