import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { COLORS } from '../../globalStyles/index.js';

/** The lark of the app's icon. */
export const Logo = ({ size }) => (
  <Svg aria-hidden width={size} height={size} viewBox="0 0 96 96">
    <Rect width={96} height={96} rx={21} fill={COLORS.accent} />
    <Path
      fill={COLORS.card}
      d="M14 44l24 6c7 0 11-5 13-13l-6-14 13 5c8-2 14 2 16 8l9 3-9 4c1 17-9 28-25 28-15 0-27-11-35-27z"
    />
    <Path fill={COLORS.accent} d="M35 56c11 2 19 0 26-7-1 13-16 18-26 7z" />
    <Circle cx={65} cy={37} r={2.4} fill={COLORS.accent} />
  </Svg>
);
