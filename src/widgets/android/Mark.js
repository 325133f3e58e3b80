import { BRAND_MARK_PATHS } from '@aurelane/domain/brand';
import { SvgWidget } from 'react-native-android-widget';

export default function Mark({ size }) {
  const paths = BRAND_MARK_PATHS.map(({ path, color }) => `<path d="${path}" fill="${color}"/>`).join('');
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 64 64">${paths}</svg>`;
  return <SvgWidget svg={svg} style={{ width: size, height: size }} />;
}
