import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { PhraseQuery } from '@/lib/api/lines';
import type { VideoFilters } from '@/lib/catalogue/filters';
import type { GameKind } from '@/lib/games/gameKinds';
import type { PlayerActivity } from '@/lib/playback/activity';
import type { WordDraft } from '@/lib/vocabulary/myWord';

export interface PlayerParams {
  videoId: string;
  /** Defaults to where the learner left off. */
  startMs?: number;
  activity?: PlayerActivity;
}

export type TabParamList = {
  Home: undefined;
  Browse: Omit<VideoFilters, 'q'> | undefined;
  Vocabulary: undefined;
  Favourites: undefined;
  Me: undefined;
};

export type StackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Welcome: undefined;
  DailyPlan: undefined;
  StudyGoal: undefined;
  Player: PlayerParams;
  Playlists: undefined;
  PlaylistDetail: { playlistId: string };
  WordEditor: { wordId?: string; draft?: WordDraft } | undefined;
  Game: { kind: GameKind };
  /** With parameters, lists one video's notes and links a new note to that time. */
  Notes: { videoId: string; timestampMs: number } | undefined;
  NoteEditor: { noteId?: string; videoId?: string; timestampMs?: number } | undefined;
  Recordings: undefined;
  Mistakes: undefined;
  History: undefined;
  PhraseSearch: PhraseQuery;
  Settings: undefined;
  RemoveAds: undefined;
  Terms: undefined;
  LanguagePicker: undefined;
};

export type StackScreenProps<RouteName extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  RouteName
>;
