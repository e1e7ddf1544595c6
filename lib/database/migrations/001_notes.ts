export const NOTE_TABLES = `
  CREATE TABLE notes (
    id TEXT PRIMARY KEY,
    videoId TEXT,
    timestampMs INTEGER,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    firstLine TEXT NOT NULL, -- lets the list skip the long columns below
    searchText TEXT NOT NULL, -- normalized, because SQLite folds the case of ASCII only
    text TEXT NOT NULL
  ) STRICT;
  CREATE INDEX notesByUpdate ON notes (updatedAt);
`;
