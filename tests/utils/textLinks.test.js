import { splitTextLinks } from '../../src/utils/textLinks';

describe('splitTextLinks', () => {
  it.each([
    ['See https://example.com/menu.', 'https://example.com/menu'],
    ['Write to crew@example.com', 'mailto:crew@example.com'],
    ['Call (212) 555-0140 now', 'tel:2125550140'],
    ['Call +44 20 7946 0000', 'tel:+442079460000'],
  ])('links the address in %j', (text, expectedUrl) => {
    expect(splitTextLinks(text).flatMap(({ url }) => url ?? [])).toEqual([expectedUrl]);
  });

  it.each(['javascript:alert(1)', 'aurelane://call', 'On 2027-01-15 for $49,450'])('links nothing in %j', (text) => {
    expect(splitTextLinks(text)).toEqual([{ text }]);
  });

  it('keeps every character of text that looks like HTML', () => {
    const text = '<b>Menu</b> &amp; example.com <a href="x">';

    expect(
      splitTextLinks(text)
        .map((segment) => segment.text)
        .join(''),
    ).toBe(text);
  });
});
