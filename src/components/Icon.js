import Ionicons from '@expo/vector-icons/Ionicons';

import { sizes, toneColors } from '../styles/tokens';

/** Icons are decorative. The control that holds one carries the accessible name. */
export default function Icon({ name, tone = 'accent', size = sizes.icon, style }) {
  return <Ionicons aria-hidden name={name} size={size} color={toneColors[tone]} style={style} />;
}
