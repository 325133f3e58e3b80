import { spacing } from '../../styles/tokens';
import { fitSize } from '../../utils/pdfGeometry';

const LETTER_ASPECT_RATIO = 8.5 / 11;

/** Returns the frame of `page` inside the screen margins. A page that is not rendered yet is assumed to be US Letter. */
export function getPageFrame(viewport, page) {
  const bounds = { width: viewport.width - 2 * spacing.md, height: viewport.height };
  return { viewport, pageSize: fitSize(page?.aspectRatio ?? LETTER_ASPECT_RATIO, bounds) };
}
