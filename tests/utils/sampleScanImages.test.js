import { createSampleScanImage } from '../../dev/sampleScanImages';

describe('createSampleScanImage', () => {
  const createBytes = (seed) => Buffer.from(createSampleScanImage({ seed, width: 120, height: 160 }).data);

  it('returns the same pixels for the same seed', () => {
    expect(createBytes(1).equals(createBytes(1))).toBe(true);
  });

  it('returns other pixels for another seed', () => {
    expect(createBytes(1).equals(createBytes(2))).toBe(false);
  });

  it('throws for an unknown defect', () => {
    expect(() => createSampleScanImage({ defect: 'dark' })).toThrow('received dark');
  });
});
