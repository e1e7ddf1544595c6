import type { GameKind } from '@/lib/games/gameKinds';
import type { Tone } from '@/theme';

interface GameAppearance {
  title: string;
  description: string;
  icon: string;
  tone: Tone;
}

export const GAME_APPEARANCES: Record<GameKind, GameAppearance> = {
  flashcards: {
    title: 'Flashcards',
    description: 'Nothing due today',
    icon: 'clone',
    tone: 'purple',
  },
  complete: { title: 'Complete', description: 'Build the word', icon: 'font', tone: 'orange' },
  match: { title: 'Match', description: 'Find the pairs', icon: 'link', tone: 'green' },
  quiz: { title: 'Quiz', description: 'Choose the meaning', icon: 'list-check', tone: 'blue' },
};
