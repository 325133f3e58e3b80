const { atan2, max, sin, sqrt } = Math;

// Millimetres, the size of an ICAO TD3 data page.
export const PAGE_WIDTH = 125;
export const PAGE_HEIGHT = 88;

const MACHINE_READABLE_LINE_LENGTH = 44;
const INK = [34, 44, 46];
const ACCENT = [44, 88, 82];
const LABEL = [92, 116, 110];
const SILHOUETTE = [104, 122, 118];

function getPaperColor(x, y) {
  const warmth = x / PAGE_WIDTH;
  const guilloche = y < 68 ? 7 * max(0, sin(3 * y + 4 * sin(x / 7))) : -7;
  return [205 + 16 * warmth - guilloche, 217 - guilloche, 205 - 5 * warmth - guilloche];
}

function drawRosette(painter, centreX, centreY) {
  const color = (x, y) => {
    const radius = sqrt((x - centreX) ** 2 + (y - centreY) ** 2);
    return [172, 142, 72, 0.5 * max(0, sin(3.6 * radius + 1.4 * sin(12 * atan2(y - centreY, x - centreX))))];
  };
  painter.fillEllipse([centreX, centreY, 11, 11], { color });
}

function drawPortrait(painter) {
  painter.fillRectangle([7, 19, 39, 62], { color: [178, 192, 184], radius: 2 });
  painter.fillRectangle([19.5, 42, 26.5, 52], { color: SILHOUETTE });
  painter.fillEllipse([23, 36, 7.6, 9.4], { color: SILHOUETTE });
  painter.fillEllipse([23, 61, 13.5, 12.5], { color: [72, 92, 90], clipBottom: 62 });
}

function drawFields(painter, passportNumber) {
  const fields = [
    ['SURNAME', 'SPECIMEN', 45, 19.5],
    ['PASSPORT NO', passportNumber, 92, 19.5],
    ['GIVEN NAMES', 'ALEX MORGAN', 45, 31],
    ['NATIONALITY', 'UTOPIAN', 92, 31],
    ['DATE OF BIRTH', '12 AUG 1984', 45, 42.5],
    ['DATE OF EXPIRY', '15 APR 2036', 45, 54],
  ];
  for (const [label, value, left, top] of fields) {
    painter.drawText(label, [left, top], { color: LABEL, size: 2.1 });
    painter.drawText(value, [left, top + 3.8], { color: INK, size: 3.5 });
  }
}

function drawMachineReadableZone(painter, passportNumber) {
  ['P<UTOSPECIMEN<<ALEX<MORGAN', `${passportNumber}6UTO8408122X3604159`].forEach((line, index) => {
    painter.drawText(line.padEnd(MACHINE_READABLE_LINE_LENGTH, '<'), [7, 72.5 + 6.5 * index], {
      color: INK,
      size: 3.08,
    });
  });
}

export function drawPassportPage(painter, passportNumber) {
  painter.fillRectangle([0, 2, PAGE_WIDTH + 1, PAGE_HEIGHT + 2.5], { color: [8, 5, 3, 0.55], radius: 5, feather: 5 });
  painter.fillRectangle([0, 0, PAGE_WIDTH, PAGE_HEIGHT], { color: getPaperColor, radius: 4 });
  painter.drawText('PASSPORT', [7.3, 7], { color: ACCENT, size: 4.9, thickness: 0.9 });
  painter.drawText('REPUBLIC OF UTOPIA', [45, 8.3], { color: ACCENT, size: 3.6 });
  painter.fillRectangle([109, 6.8, 118, 12.4], { color: [172, 142, 72], radius: 0.8 });
  painter.drawLine([109, 9.6, 118, 9.6], { color: getPaperColor, thickness: 0.6 });
  painter.fillEllipse([113.5, 9.6, 1.6, 1.6], { color: getPaperColor });
  drawRosette(painter, 105, 53);
  drawPortrait(painter);
  drawFields(painter, passportNumber);
  drawMachineReadableZone(painter, passportNumber);
}
