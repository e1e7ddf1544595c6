export const DRILL_TABLES = `
  CREATE TABLE drillResults (
    id TEXT PRIMARY KEY,
    videoId TEXT NOT NULL,
    lineIndex INTEGER NOT NULL,
    lineStartMs INTEGER NOT NULL,
    lineText TEXT NOT NULL,
    type TEXT NOT NULL CHECK (type IN ('listen', 'speak')),
    correct INTEGER NOT NULL,
    total INTEGER NOT NULL,
    errorTypes TEXT NOT NULL, -- JSON array, one element per wrong answer
    at TEXT NOT NULL
  ) STRICT;
  CREATE INDEX drillResultsByType ON drillResults (type, at);

  CREATE TABLE recordings (
    id TEXT PRIMARY KEY,
    videoId TEXT NOT NULL,
    lineIndex INTEGER NOT NULL,
    lineStartMs INTEGER NOT NULL,
    lineText TEXT NOT NULL,
    fileUri TEXT NOT NULL, -- relative to the document directory
    durationMs INTEGER NOT NULL,
    createdAt TEXT NOT NULL
  ) STRICT;
`;
