export const OPERATOR_NAME = 'Aurelane';

/** The mark, a delta crossed by a contrail, in a 64 × 64 view box. */
export const BRAND_MARK_PATHS = [
  { path: 'M32 5 55 57 32 23 9 57Z', color: '#E8C76B' },
  { path: 'M3 50Q34 44 62 27 38 50 3 50Z', color: '#C9A84C' },
];
