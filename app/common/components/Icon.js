import Ionicons from '@expo/vector-icons/Ionicons';

import { colors } from '../theme.js';

/** A decorative Ionicon. The control around it carries the accessible name. */
export default function Icon({ name, size = 20, color = colors.text, style }) {
  return <Ionicons name={name} size={size} color={color} style={style} aria-hidden />;
}
