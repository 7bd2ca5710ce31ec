import Ionicons from '@expo/vector-icons/Ionicons';

import { useTheme } from './theme';

/** A decorative icon; `color` is a theme token. */
const Icon = ({ name, size = 22, color = 'text' }) => (
  <Ionicons name={name} size={size} color={useTheme().colors[color]} aria-hidden />
);

export default Icon;
