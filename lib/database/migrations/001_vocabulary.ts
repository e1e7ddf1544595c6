export const VOCABULARY_TABLES = `
  CREATE TABLE myWords (
    id TEXT PRIMARY KEY,
    word TEXT NOT NULL,
    meaning TEXT NOT NULL,
    meaningEn TEXT,
    sourceVideoId TEXT,
    sourceLineStartMs INTEGER,
    sourceLineText TEXT,
    sourceForm TEXT,
    box TEXT NOT NULL CHECK (box IN ('learning', 'reviewing', 'mastered')),
    correctStreak INTEGER NOT NULL,
    stability REAL,
    difficulty REAL,
    dueDate TEXT NOT NULL,
    lastSeenAt TEXT NOT NULL,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    -- The app derives the columns below, because SQLite's text functions know ASCII only.
    normalizedWord TEXT NOT NULL UNIQUE,
    meaningKey TEXT NOT NULL,
    isSpellable INTEGER NOT NULL,
    searchText TEXT NOT NULL
  ) STRICT;
  CREATE INDEX myWordsBySourceForm ON myWords (sourceForm);
  CREATE INDEX myWordsByCreation ON myWords (createdAt);
  CREATE INDEX myWordsByBox ON myWords (box, createdAt);
  CREATE INDEX myWordsByDueDate ON myWords (dueDate, lastSeenAt);
  CREATE INDEX myWordsByLastSeen ON myWords (lastSeenAt, dueDate);
  CREATE INDEX myWordsByMeaning ON myWords (meaningKey);
  CREATE INDEX myWordsBySpellability ON myWords (isSpellable);
`;
