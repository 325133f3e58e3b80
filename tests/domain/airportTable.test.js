import { encodeTable, findRow, findRowsByPrefix } from '@aurelane/domain/airportTable';
import fc from 'fast-check';

const keyArbitrary = fc.stringMatching(/^[ab1-]{1,4}$/);

describe('airport tables', () => {
  it('finds the same keys by prefix as a linear scan', () => {
    fc.assert(
      fc.property(fc.uniqueArray(keyArbitrary), keyArbitrary, (keys, prefix) => {
        const table = encodeTable(keys.map((key) => [key, '']));

        const foundKeys = findRowsByPrefix(table, prefix).map(([key]) => key);

        expect(foundKeys.sort()).toEqual(keys.filter((key) => key.startsWith(prefix)).sort());
      }),
    );
  });

  it.each(['Łódź', '東京', 'a|b', '100%', 'a\nb', '"\\'])('restores the field %j', (field) => {
    expect(findRow(encodeTable([['key', field]]), 'key')).toEqual(['key', field]);
  });
});
