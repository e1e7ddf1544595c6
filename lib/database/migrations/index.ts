import { CACHE_TABLES } from './001_cache';
import { DRILL_TABLES } from './001_drills';
import { NOTE_TABLES } from './001_notes';
import { PROGRESS_TABLES } from './001_progress';
import { VOCABULARY_TABLES } from './001_vocabulary';

/** Script n brings the database to `user_version` n + 1. A released script never changes. */
export const MIGRATIONS: readonly string[] = [
  [CACHE_TABLES, VOCABULARY_TABLES, DRILL_TABLES, NOTE_TABLES, PROGRESS_TABLES].join(''),
];
