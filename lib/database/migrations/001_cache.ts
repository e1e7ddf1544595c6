export const CACHE_TABLES = `
  CREATE TABLE videos (
    id TEXT PRIMARY KEY,
    record TEXT NOT NULL,
    searchTitle TEXT NOT NULL,
    publishedAtMs INTEGER NOT NULL,
    updatedAtMs INTEGER NOT NULL,
    cachedAtMs INTEGER NOT NULL,
    unavailableAtMs INTEGER,
    isHidden INTEGER NOT NULL DEFAULT 0
  ) STRICT;
  CREATE INDEX videosByPublication ON videos (publishedAtMs, id);
  CREATE INDEX hiddenVideos ON videos (id) WHERE isHidden;

  CREATE TABLE syncState (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    cursorMs INTEGER NOT NULL,
    syncedAtMs INTEGER NOT NULL
  ) STRICT;

  CREATE TABLE responses (
    key TEXT PRIMARY KEY,
    cachedAtMs INTEGER NOT NULL,
    size INTEGER NOT NULL,
    body TEXT NOT NULL
  ) STRICT;

  CREATE TABLE translations (
    key TEXT PRIMARY KEY,
    lang TEXT NOT NULL,
    text TEXT NOT NULL
  ) STRICT;
`;
