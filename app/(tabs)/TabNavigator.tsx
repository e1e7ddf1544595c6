import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { renderInErrorBoundary } from '@/app/ScreenErrorBoundary';
import { Icon } from '@/components/ui';
import type { TabParamList } from '@/lib/navigation/routes';
import { textStyles, usePalette } from '@/theme';

import { BrowseScreen } from './BrowseScreen';
import { FavouritesScreen } from './FavouritesScreen';
import { HomeFeedScreen } from './HomeFeedScreen';
import { MeScreen } from './MeScreen';
import { VocabularyScreen } from './VocabularyScreen';

const TAB_BAR_HEIGHT = 56;
const TAB_ICONS: Record<keyof TabParamList, string> = {
  Home: 'house',
  Browse: 'magnifying-glass',
  Vocabulary: 'layer-group',
  Favourites: 'heart',
  Me: 'user',
};

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactNode {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenLayout={renderInErrorBoundary}
      screenOptions={({ route }) => ({
        headerShown: false,
        tabBarAccessibilityLabel: route.name,
        tabBarAllowFontScaling: false,
        tabBarInactiveTintColor: palette.textMuted,
        tabBarLabelStyle: textStyles.tabLabel,
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
        tabBarIcon: ({ focused }) => (
          <Icon name={TAB_ICONS[route.name]} size={20} color={focused ? 'primary' : 'textMuted'} />
        ),
      })}
    >
      <Tab.Screen name="Home" component={HomeFeedScreen} />
      <Tab.Screen name="Browse" component={BrowseScreen} />
      <Tab.Screen name="Vocabulary" component={VocabularyScreen} />
      <Tab.Screen name="Favourites" component={FavouritesScreen} />
      <Tab.Screen name="Me" component={MeScreen} />
    </Tab.Navigator>
  );
}
