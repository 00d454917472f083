import { PixelRatio, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useLocale } from '../../hooks/useLocale';
import { useTheme } from '../../hooks/useTheme';
import { radius, sizes, spacing } from '../../theme';
import { buildBarPath, encodeCode128 } from '../../utils/barcode';
import { Text } from '../ui';

const BAR_HEIGHT = 80;

interface BarcodeProps {
  code: string;
}

/** Black on white in both themes, because many scanners cannot read an inverted barcode. */
export function Barcode({ code }: BarcodeProps) {
  const { colors } = useTheme();
  const { rewards } = useLocale();
  const { width, onLayout } = useLayoutSize();
  const modules = encodeCode128(code);
  // A whole number of device pixels per module keeps the edges sharp and the ratios exact.
  const modulePixels = Math.max(1, Math.floor((width * PixelRatio.get()) / modules.length));

  return (
    <View
      style={[styles.card, { backgroundColor: colors.barcodeSpace, borderColor: colors.outline }]}
    >
      <View
        accessible
        role="img"
        aria-label={rewards.coupons.barcode(code)}
        onLayout={onLayout}
        style={styles.bars}
      >
        <Svg
          width={(modulePixels * modules.length) / PixelRatio.get()}
          height={BAR_HEIGHT}
          viewBox={`0 0 ${modules.length} 1`}
          preserveAspectRatio="none"
        >
          <Path d={buildBarPath(modules)} fill={colors.barcodeBar} />
        </Svg>
      </View>
      <Text variant="heading" color="barcodeBar" align="center" selectable style={styles.code}>
        {groupDigits(code)}
      </Text>
    </View>
  );
}

/** Splits an all-digit code into groups of four. Other codes have their own separators. */
function groupDigits(code: string): string {
  return /^\d+$/.test(code) ? code.replace(/\d{4}(?=\d)/g, '$& ') : code;
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.sm,
    paddingTop: spacing.xl,
    paddingBottom: spacing.md,
    borderRadius: radius.lg,
    borderWidth: sizes.border,
  },
  bars: { alignItems: 'center' },
  code: { paddingHorizontal: spacing.md },
});
