import { Lucide } from '@react-native-vector-icons/lucide/static';

import { COLORS } from '../globalStyles/index.js';

/** A decorative Lucide icon. `color` is a key of COLORS. */
export const Icon = ({ name, size = 20, color = 'text' }) => (
  <Lucide aria-hidden name={name} size={size} color={COLORS[color]} />
);
