import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type {ReactElement} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Icon, type IconName} from 'components/Icon';
import {useGetUserQuery} from 'data/api/account';
import {useOfflineSubscriptions} from 'data/hooks/useOfflineSubscriptions';
import {t, type TranslationKey} from 'i18n';
import {HomeScreen} from 'scenes/home';
import {RosterScreen} from 'scenes/roster';
import {SettingsScreen} from 'scenes/settings';
import {TodayScreen} from 'scenes/today';
import {colors, useTypography} from 'theme';
import type {TabParams} from './types';
import {useNotificationNavigation} from './useNotificationNavigation';

const TAB_BAR_HEIGHT = 60;

const Tab = createBottomTabNavigator<TabParams>();

function createTabOptions(titleKey: TranslationKey, icon: IconName): BottomTabNavigationOptions {
  return {
    title: t(titleKey),
    tabBarAccessibilityLabel: t(titleKey),
    tabBarIcon: ({focused}) => (
      <Icon name={icon} color={focused ? 'accentText' : 'textSecondary'} />
    ),
  };
}

export function Tabs(): ReactElement {
  // Keeps the plan and settings in the session current.
  useGetUserQuery();
  useOfflineSubscriptions();
  useNotificationNavigation();
  const {bottom} = useSafeAreaInsets();
  const labelStyle = useTypography('label', 1).style;
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: labelStyle,
        tabBarStyle: {height: TAB_BAR_HEIGHT + bottom},
      }}>
      <Tab.Screen
        name="Home"
        component={HomeScreen}
        options={createTabOptions('common.tabs.home', 'home')}
      />
      <Tab.Screen
        name="Today"
        component={TodayScreen}
        options={createTabOptions('common.tabs.today', 'calendar-star')}
      />
      <Tab.Screen
        name="Roster"
        component={RosterScreen}
        options={createTabOptions('common.tabs.roster', 'account-group')}
      />
      <Tab.Screen
        name="Settings"
        component={SettingsScreen}
        options={createTabOptions('common.tabs.settings', 'cog')}
      />
    </Tab.Navigator>
  );
}
