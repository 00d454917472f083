import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { useTheme } from '../../hooks/useTheme';
import { sizes } from '../../theme';

const PERSON_CENTERS_X = [40, 200];
const LETTER_P_PATH = 'M115 39V19h7a6 6 0 0 1 0 12h-7';

/** Two people at the ends of a road that passes a point coin. */
export function InviteIllustration() {
  const { colors } = useTheme();
  return (
    <Svg width="100%" height={sizes.illustration} viewBox="0 0 240 96" aria-hidden>
      <Path
        d="M40 60C80 20 160 20 200 60"
        fill="none"
        stroke={colors.primaryText}
        strokeWidth={3}
        strokeDasharray="1 8"
        strokeLinecap="round"
      />
      {PERSON_CENTERS_X.map((x) => (
        <G key={x}>
          <Circle cx={x} cy={62} r={32} fill={colors.primary} />
          <Circle cx={x} cy={53} r={9} fill={colors.onPrimary} />
          <Rect x={x - 15} y={65} width={30} height={14} rx={7} fill={colors.onPrimary} />
        </G>
      ))}
      <Circle cx={120} cy={29} r={24} fill={colors.coin} />
      <Circle cx={120} cy={29} r={19} fill="none" stroke={colors.onPrimaryTrack} strokeWidth={2} />
      <Path
        d={LETTER_P_PATH}
        fill="none"
        stroke={colors.onPrimary}
        strokeWidth={4}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
