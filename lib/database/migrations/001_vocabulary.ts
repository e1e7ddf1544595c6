export const VOCABULARY_TABLES = `
  CREATE TABLE myWords (
    id TEXT PRIMARY KEY,
    word TEXT NOT NULL,
    normalizedWord TEXT NOT NULL UNIQUE,
    meaning TEXT NOT NULL,
    meaningEn TEXT,
    sourceVideoId TEXT,
    sourceLineStartMs INTEGER,
    sourceLineText TEXT,
    sourceForm TEXT,
    box TEXT NOT NULL CHECK (box IN ('learning', 'reviewing', 'mastered')),
    correctStreak INTEGER NOT NULL,
    lastSeenAt TEXT NOT NULL,
    createdAt TEXT NOT NULL
  ) STRICT;
  CREATE INDEX myWordsBySourceForm ON myWords (sourceForm);
`;
