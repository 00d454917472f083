import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { iconSize, radius, sizes, spacing, type ColorName } from '../../theme';
import { Icon, Text, Touchable } from '../ui';

const BORDER_WIDTH = 2 * sizes.border;
// Low enough to keep the contrast of the text above the bar.
const SHARE_BAR_OPACITY = 0.12;

const TONES = {
  neutral: { border: 'outline', badge: 'surfaceInset', accent: 'onSurfaceVariant' },
  chosen: { border: 'primary', badge: 'primary', accent: 'primaryText' },
  right: { border: 'positive', badge: 'positive', accent: 'positive' },
  wrong: { border: 'negative', badge: 'negative', accent: 'negative' },
} satisfies Record<string, { border: ColorName; badge: ColorName; accent: ColorName }>;

export type OptionTone = keyof typeof TONES;

interface OptionButtonProps {
  index: number;
  text: string;
  tone: OptionTone;
  note?: string;
  /** The fraction of players who chose it, once revealed. */
  share?: number;
  accessibilityLabel: string;
  isCompact: boolean;
  /** Omitted when the option cannot be chosen. */
  onPress?: () => void;
}

export function OptionButton({
  index,
  text,
  tone,
  note,
  share = 0,
  accessibilityLabel,
  isCompact,
  onPress,
}: OptionButtonProps) {
  const { colors } = useTheme();
  const { border, badge, accent } = TONES[tone];
  const backgroundColor = tone === 'chosen' ? colors.primaryContainer : colors.surface;
  return (
    <Touchable
      onPress={onPress}
      disabled={!onPress}
      aria-label={accessibilityLabel}
      style={[styles.option, { backgroundColor }]}
    >
      <View
        style={[styles.shareBar, { width: `${share * 100}%`, backgroundColor: colors[accent] }]}
      />
      <View style={[styles.content, isCompact && styles.compactContent]}>
        <View style={[styles.badge, { backgroundColor: colors[badge] }]}>
          {tone === 'right' || tone === 'wrong' ? (
            <Icon
              name={tone === 'right' ? 'checkmark' : 'close'}
              color="surface"
              size={iconSize.md}
            />
          ) : (
            <Text variant="bodyStrong" color={tone === 'chosen' ? 'onPrimary' : accent}>
              {index + 1}
            </Text>
          )}
        </View>
        <Text variant={isCompact ? 'bodyStrong' : 'heading'} style={styles.text}>
          {text}
        </Text>
        {!!note && (
          <Text variant="captionStrong" color={accent}>
            {note}
          </Text>
        )}
      </View>
      <View
        style={[
          styles.border,
          { borderColor: colors[border] },
          tone !== 'neutral' && { borderWidth: BORDER_WIDTH },
        ]}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: { borderRadius: radius.lg, overflow: 'hidden' },
  // Drawn over the content, so that a thicker border does not move it.
  border: { position: 'absolute', inset: 0, borderRadius: radius.lg, borderWidth: sizes.border },
  shareBar: { position: 'absolute', top: 0, bottom: 0, left: 0, opacity: SHARE_BAR_OPACITY },
  content: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.lg },
  compactContent: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  badge: {
    width: sizes.chip,
    height: sizes.chip,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
  text: { flex: 1 },
});
