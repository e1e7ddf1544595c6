import { NOW, VIDEO_ID } from './factories';
import { buildMyWord } from './wordFactories';

const TIMESTAMP = NOW.toISOString();

export function buildDrillResult(overrides = {}) {
  return {
    id: 'result',
    videoId: VIDEO_ID,
    lineIndex: 0,
    lineStartMs: 1000,
    lineText: 'I have lived here for years',
    type: 'listen',
    correct: 1,
    total: 2,
    errorTypes: ['plural'],
    at: TIMESTAMP,
    ...overrides,
  };
}

/** The content of a version 1 backup file with one record of each kind. */
export function buildBackupContent(overrides = {}) {
  return {
    format: 'clipband-backup',
    version: 1,
    settings: { targetLang: 'vi' },
    favourites: [{ id: 'favourite', kind: 'video', refId: VIDEO_ID, createdAt: TIMESTAMP }],
    words: [buildMyWord()],
    notes: [
      {
        id: 'note',
        videoId: VIDEO_ID,
        timestampMs: 0,
        text: '"Tip" </script> 😀',
        createdAt: TIMESTAMP,
        updatedAt: TIMESTAMP,
      },
    ],
    drillResults: [buildDrillResult()],
    practiceDays: [{ localDate: '2027-01-08', utcOffsetMinutes: 420, wordCount: 3, lineCount: 1 }],
    watchHistory: [
      { videoId: VIDEO_ID, positionMs: 4000, watchedFraction: 0.5, watchedAt: TIMESTAMP },
    ],
    ...overrides,
  };
}
