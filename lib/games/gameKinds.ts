export const GAME_KINDS = ['flashcards', 'complete', 'match', 'quiz'] as const;

export type GameKind = (typeof GAME_KINDS)[number];
