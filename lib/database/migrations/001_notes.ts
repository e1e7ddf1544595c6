export const NOTE_TABLES = `
  CREATE TABLE notes (
    id TEXT PRIMARY KEY,
    videoId TEXT,
    timestampMs INTEGER,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    text TEXT NOT NULL
  ) STRICT;
`;
