export const PROGRESS_TABLES = `
  CREATE TABLE watchHistory (
    videoId TEXT PRIMARY KEY,
    positionMs INTEGER NOT NULL,
    watchedFraction REAL NOT NULL,
    watchedAt TEXT NOT NULL
  ) STRICT;

  CREATE TABLE practiceDays (
    localDate TEXT PRIMARY KEY,
    utcOffsetMinutes INTEGER NOT NULL,
    wordCount INTEGER NOT NULL,
    lineCount INTEGER NOT NULL
  ) STRICT;

  CREATE TABLE dailyPlan (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    key TEXT NOT NULL,
    body TEXT NOT NULL
  ) STRICT;
`;
