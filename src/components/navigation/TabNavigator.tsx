import { Redirect } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsPermissionFlowDue } from '../../hooks/permissions/useIsPermissionFlowDue';
import { useLocale } from '../../hooks/useLocale';
import { useTheme } from '../../hooks/useTheme';
import { iconSize, sizes, spacing, typography } from '../../theme';
import { Icon } from '../ui';

const TABS = [
  { route: 'index', labelKey: 'home', icon: 'home' },
  { route: 'trips', labelKey: 'trips', icon: 'navigate' },
  { route: 'rewards', labelKey: 'rewards', icon: 'gift' },
  { route: 'community', labelKey: 'community', icon: 'chatbubbles' },
  { route: 'my', labelKey: 'my', icon: 'person' },
] as const;

export function TabNavigator() {
  const { colors } = useTheme();
  const { common } = useLocale();
  const insets = useSafeAreaInsets();
  const isPermissionFlowDue = useIsPermissionFlowDue();

  if (isPermissionFlowDue) return <Redirect href="/permissions" />;
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        sceneStyle: { backgroundColor: colors.background },
        tabBarActiveTintColor: colors.primaryText,
        tabBarInactiveTintColor: colors.onSurfaceVariant,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        // The library's default weight would make Android fall back to the system font.
        tabBarLabelStyle: {
          ...typography.tabLabel,
          fontWeight: 'normal',
          marginHorizontal: -spacing.xs,
        },
        tabBarStyle: {
          height: sizes.tabBar + insets.bottom,
          backgroundColor: colors.surface,
          borderColor: colors.outline,
        },
      }}
    >
      {TABS.map(({ route, labelKey, icon }) => (
        <Tabs.Screen
          key={route}
          name={route}
          options={{
            title: common.tabs[labelKey],
            tabBarIcon: ({ focused }) => (
              <Icon
                name={focused ? icon : `${icon}-outline`}
                color={focused ? 'primaryText' : 'onSurfaceVariant'}
                size={iconSize.lg}
              />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
