import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import type { StackParamList } from '@/lib/navigation/routes';
import { useSettingsStore } from '@/stores/settingsStore';
import { usePalette } from '@/theme';
import { buildNavigationTheme } from '@/theme/navigationTheme';

import { TabNavigator } from './(tabs)/TabNavigator';
import { DailyPlanScreen } from './coach/DailyPlanScreen';
import { StudyGoalScreen } from './coach/StudyGoalScreen';
import { GameScreen } from './games/GameScreen';
import { linking } from './linking';
import { MistakesScreen } from './mistakes/MistakesScreen';
import { NoteEditorScreen } from './notes/NoteEditorScreen';
import { NotesScreen } from './notes/NotesScreen';
import { PhraseSearchScreen } from './phraseSearch/PhraseSearchScreen';
import { PlayerScreen } from './player/PlayerScreen';
import { PlaylistDetailScreen } from './playlists/PlaylistDetailScreen';
import { PlaylistsScreen } from './playlists/PlaylistsScreen';
import { HistoryScreen } from './progress/HistoryScreen';
import { RecordingsScreen } from './recordings/RecordingsScreen';
import { renderInErrorBoundary } from './ScreenErrorBoundary';
import { LanguagePickerScreen } from './settings/LanguagePickerScreen';
import { RemoveAdsScreen } from './settings/RemoveAdsScreen';
import { SettingsScreen } from './settings/SettingsScreen';
import { TermsScreen } from './settings/TermsScreen';
import { WordEditorScreen } from './vocabulary/WordEditorScreen';
import { WelcomeScreen } from './WelcomeScreen';

const Stack = createNativeStackNavigator<StackParamList>();

export function RootNavigator(): ReactNode {
  const palette = usePalette();
  const hasAcceptedTerms = useSettingsStore((settings) => settings.hasAcceptedTerms);
  return (
    <NavigationContainer
      // Mounting again after acceptance opens the link, if any, that started the app.
      key={String(hasAcceptedTerms)}
      theme={buildNavigationTheme(palette)}
      linking={hasAcceptedTerms ? linking : undefined}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={renderInErrorBoundary}>
        {hasAcceptedTerms ? (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="Player" component={PlayerScreen} />
            <Stack.Screen name="Playlists" component={PlaylistsScreen} />
            <Stack.Screen name="PlaylistDetail" component={PlaylistDetailScreen} />
            <Stack.Screen name="WordEditor" component={WordEditorScreen} />
            <Stack.Screen name="Game" component={GameScreen} />
            <Stack.Screen name="Recordings" component={RecordingsScreen} />
            <Stack.Screen name="Notes" component={NotesScreen} />
            <Stack.Screen name="NoteEditor" component={NoteEditorScreen} />
            <Stack.Screen name="Mistakes" component={MistakesScreen} />
            <Stack.Screen name="History" component={HistoryScreen} />
            <Stack.Screen name="PhraseSearch" component={PhraseSearchScreen} />
            <Stack.Screen name="Settings" component={SettingsScreen} />
            <Stack.Screen name="RemoveAds" component={RemoveAdsScreen} />
            <Stack.Screen name="DailyPlan" component={DailyPlanScreen} />
            <Stack.Screen name="StudyGoal" component={StudyGoalScreen} />
          </>
        ) : (
          <Stack.Screen name="Welcome" component={WelcomeScreen} />
        )}
        <Stack.Screen name="Terms" component={TermsScreen} />
        <Stack.Screen name="LanguagePicker" component={LanguagePickerScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
