import { useState, type ComponentType } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { Icon, Sheet, Touchable } from '../../src/components/ui';
import { useTheme } from '../../src/hooks/useTheme';
import { iconSize, radius, sizes } from '../../src/theme';
import type { DevTools } from '../devTools';
import { AccountSection } from './AccountSection';
import { ClockSection } from './ClockSection';
import { DeviceSection } from './DeviceSection';
import { NotificationSection } from './NotificationSection';
import { QuizSection } from './QuizSection';
import { PhotoSection } from './PhotoSection';
import { RewardsSection } from './RewardsSection';
import type { SectionProps } from './sectionProps';
import { TripsSection } from './TripsSection';

const SECTIONS: ComponentType<SectionProps>[] = [
  AccountSection,
  TripsSection,
  QuizSection,
  RewardsSection,
  DeviceSection,
  NotificationSection,
  PhotoSection,
  ClockSection,
];

interface DevPanelProps {
  devTools: DevTools;
  /** Keeps the handle out of screenshots. It still responds to a press. */
  isHandleHidden: boolean;
}

export function DevPanel({ devTools, isHandleHidden }: DevPanelProps) {
  const { colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const closePanel = () => setIsOpen(false);
  return (
    <SafeAreaProvider style={styles.overlay}>
      <Touchable aria-label="Open dev panel" onPress={() => setIsOpen(true)} style={styles.handle}>
        {!isHandleHidden && (
          <View style={[styles.handleFace, { backgroundColor: colors.caution }]}>
            <Icon name="construct" color="background" size={iconSize.sm} />
          </View>
        )}
      </Touchable>
      <Sheet isVisible={isOpen} title="Dev panel" onClose={closePanel}>
        {SECTIONS.map((Section, index) => (
          <Section key={index} {...devTools} closePanel={closePanel} />
        ))}
      </Sheet>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    pointerEvents: 'box-none',
  },
  handle: {
    position: 'absolute',
    top: '62%',
    right: 0,
    width: sizes.screenPadding,
    height: sizes.touchTarget,
  },
  handleFace: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: radius.sm,
    borderBottomLeftRadius: radius.sm,
  },
});
