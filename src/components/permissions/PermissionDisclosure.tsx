import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

import type { PermissionStep } from '../../hooks/permissions/permissionStep';
import { useLocale } from '../../hooks/useLocale';
import { sizes } from '../../theme';
import { Card, Column, Icon, type IconName, IconTile, Row, Text } from '../ui';

const STEP_ICONS: Record<PermissionStep, IconName> = {
  locationServiceSettings: 'location',
  locationPrompt: 'location',
  locationSettings: 'location',
  precisionSettings: 'locate',
  alwaysPrompt: 'infinite',
  alwaysSettings: 'infinite',
  motionPrompt: 'walk',
  motionSettings: 'walk',
  complete: 'navigate',
};

interface PermissionDisclosureProps {
  step: PermissionStep;
}

/** Says what is collected and why, and what the system will ask, in its own words. */
export function PermissionDisclosure({ step }: PermissionDisclosureProps) {
  const { steps } = useLocale().permissions;
  const { headline, accent, disclosure, instruction } = steps[step];

  // A screen reader's focus stays on the button, whose label is the same for several steps.
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(disclosure);
  }, [disclosure]);

  return (
    <Column gap="md">
      <IconTile name={STEP_ICONS[step]} size={sizes.illustration * 0.75} isRound />
      <Text variant="title" role="heading">
        {`${headline}\n`}
        <Text variant="title" color="primaryText">
          {accent}
        </Text>
      </Text>
      <Text color="onSurfaceVariant">{disclosure}</Text>
      {instruction && (
        <Card background="primaryContainer">
          <Row gap="md">
            <Icon name="information-circle-outline" color="primaryText" />
            <Column isFlexible>
              <Text variant="bodyStrong" color="primaryText">
                {Platform.OS === 'android' ? instruction.android : instruction.ios}
              </Text>
            </Column>
          </Row>
        </Card>
      )}
    </Column>
  );
}
