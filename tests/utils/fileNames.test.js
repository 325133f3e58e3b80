import { buildFileName } from '../../src/utils/fileNames';

describe('buildFileName', () => {
  it.each([
    ['../../secret/Ольга.pdf', 'secret Ольга.pdf'],
    ['???', 'Document.pdf'],
  ])('turns %j into %j', (title, expected) => {
    expect(buildFileName(title, 'application/pdf')).toBe(expected);
  });
});
