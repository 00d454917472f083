import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Rect, Text as SvgText } from 'react-native-svg';

import { useLocale } from '../../hooks/useLocale';
import { useTheme } from '../../hooks/useTheme';
import { fontFamily, sizes } from '../../theme';

export function WelcomeIllustration() {
  const { colors } = useTheme();
  const { auth } = useLocale();
  const badge = { height: 42, rx: 21, fill: colors.surface, stroke: colors.outline };
  const label = { fontFamily: fontFamily.semibold, fontSize: 15, textAnchor: 'middle' } as const;
  return (
    <View aria-hidden style={styles.container}>
      <Svg viewBox="0 0 350 280" width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Circle cx={175} cy={140} r={128} fill={colors.primaryContainer} opacity={0.6} />
        <Path
          d="M40 230C130 238 70 146 175 140S230 48 305 50"
          fill="none"
          stroke={colors.primary}
          strokeWidth={8}
        />
        <Circle
          cx={40}
          cy={230}
          r={10}
          fill={colors.background}
          stroke={colors.primaryText}
          strokeWidth={5}
        />
        <Circle cx={305} cy={50} r={22} fill={colors.primary} />
        <SvgText {...label} x={305} y={58} fontSize={22} fill={colors.onPrimary}>
          P
        </SvgText>
        <Rect {...badge} x={22} y={71} width={124} />
        <SvgText {...label} x={84} y={97} fill={colors.positive}>
          {auth.illustrationScore}
        </SvgText>
        <Rect {...badge} x={196} y={175} width={104} />
        <SvgText {...label} x={248} y={201} fill={colors.primaryText}>
          {auth.illustrationPoints}
        </SvgText>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, minHeight: sizes.illustration },
});
