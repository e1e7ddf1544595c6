export const PROGRESS_TABLES = `
  CREATE TABLE watchHistory (
    videoId TEXT PRIMARY KEY,
    positionMs INTEGER NOT NULL,
    watchedFraction REAL NOT NULL,
    watchedAt TEXT NOT NULL
  ) STRICT;
`;
