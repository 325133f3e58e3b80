export const GLYPH_HEIGHT = 8;
export const GLYPH_ADVANCE = 6.6;

// Spaces separate a glyph's polylines. Each pair of digits is a point's x (0 to 4) and y (0 to 8).
const GLYPHS = {
  A: '082048 1535',
  B: '0800304143340434454738 0838',
  C: '4130100107183847',
  D: '00204246280800',
  E: '40000848 0434',
  F: '400008 0434',
  G: '41301001071838474424',
  H: '0008 4048 0444',
  I: '1030 2028 1838',
  J: '4047381807',
  K: '0008 4005 1448',
  L: '000848',
  M: '0800254048',
  N: '08004840',
  O: '103041473818070110',
  P: '08003041433404',
  Q: '103041473818070110 2648',
  R: '08003041433404 2448',
  S: '413010010213344547381807',
  T: '0040 2028',
  U: '000718384740',
  V: '002840',
  W: '0018233840',
  X: '0048 4008',
  Y: '002440 2428',
  Z: '00400848',
  0: '103042463818060210',
  1: '123038',
  2: '01103041430848',
  3: '004023334447381807',
  4: '200646 3438',
  5: '400003334447381807',
  6: '30030718384745341405',
  7: '004018',
  8: '14030110304143341405071838474534',
  9: '18454130100103143443',
  '<': '410447',
};

/** Returns the character's strokes as `[startX, startY, endX, endY]`, and none for a character without a glyph. */
export function getGlyphStrokes(character) {
  return (GLYPHS[character]?.split(' ') ?? []).flatMap((polyline) => {
    const digits = [...polyline].map(Number);
    return Array.from({ length: digits.length / 2 - 1 }, (_, index) => digits.slice(2 * index, 2 * index + 4));
  });
}
