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
    missedAnswers TEXT NOT NULL, -- JSON array
    at TEXT NOT NULL
  ) STRICT;
  CREATE INDEX drillResultsByType ON drillResults (type, at);

  -- The latest Listen result of each line, so that finding missed lines never scans the history.
  CREATE TABLE lineAttempts (
    videoId TEXT NOT NULL,
    lineStartMs INTEGER NOT NULL,
    resultId TEXT NOT NULL,
    isMissed INTEGER NOT NULL,
    at TEXT NOT NULL,
    PRIMARY KEY (videoId, lineStartMs)
  ) STRICT, WITHOUT ROWID;
  CREATE INDEX missedLineAttempts ON lineAttempts (at) WHERE isMissed;
  CREATE TRIGGER saveLineAttempt AFTER INSERT ON drillResults WHEN new.type = 'listen' BEGIN
    INSERT INTO lineAttempts
    VALUES (new.videoId, new.lineStartMs, new.id, new.correct < new.total, new.at)
    ON CONFLICT DO UPDATE
    SET resultId = excluded.resultId, isMissed = excluded.isMissed, at = excluded.at
    WHERE excluded.at >= at;
  END;

  CREATE TABLE testDrafts (
    videoId TEXT PRIMARY KEY,
    draft TEXT NOT NULL -- JSON
  ) STRICT;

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
