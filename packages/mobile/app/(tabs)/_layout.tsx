import { Tabs } from 'expo-router';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '../../components/ui/Icon';
import { fontFamilies, layout } from '../../constants/theme';
import { useAccountLanguageSync } from '../../hooks/useAccount';
import { useEntitlementSync } from '../../hooks/useBilling';
import { useClubs } from '../../hooks/useClubs';
import { useRatingPurge } from '../../hooks/useRatingPurge';
import { useTheme } from '../../hooks/useTheme';

type TabName = 'home' | 'club' | 'ranking' | 'find' | 'profile';
type TabOptions = ComponentProps<typeof Tabs.Screen>['options'];

export default function TabsLayout(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const clubs = useClubs().data ?? [];
  const areAllRatingsHidden = clubs.length > 0 && clubs.every((club) => club.hideRatings);
  useRatingPurge(clubs);
  useAccountLanguageSync();
  useEntitlementSync();

  function createTabOptions(name: TabName): TabOptions {
    return {
      title: t(`common.tabs.${name}`),
      tabBarAccessibilityLabel: t(`common.tabs.${name}`),
      tabBarIcon: ({ focused }) => (
        <Icon
          name={focused ? `${name}Active` : name}
          size="lg"
          color={focused ? 'primary' : 'textSecondary'}
        />
      ),
    };
  }

  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        sceneStyle: { backgroundColor: colors.page },
        tabBarActiveTintColor: colors.primary,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarAllowFontScaling: false,
        tabBarHideOnKeyboard: true,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: { fontFamily: fontFamilies.bold, fontSize: 11, lineHeight: 16 },
        tabBarStyle: {
          height: layout.tabBarHeight + insets.bottom,
          backgroundColor: colors.card,
          borderTopColor: colors.border,
        },
      }}
    >
      <Tabs.Screen name="index" options={createTabOptions('home')} />
      <Tabs.Screen name="club" options={createTabOptions('club')} />
      <Tabs.Protected guard={!areAllRatingsHidden}>
        <Tabs.Screen name="ranking" options={createTabOptions('ranking')} />
      </Tabs.Protected>
      <Tabs.Screen name="find" options={createTabOptions('find')} />
      <Tabs.Screen name="profile" options={createTabOptions('profile')} />
    </Tabs>
  );
}
