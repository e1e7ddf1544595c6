import type { Note, NoteSummary } from '@/lib/notes/note';
import { normalizeSearchText } from '@/lib/text/searchText';

import type { SqlExecutor } from './database';
import { insertRows } from './insertRows';

const FIRST_LINE_PATTERN = /^.{0,160}/u;
const NOTE_COLUMNS = 'id, videoId, timestampMs, text, createdAt, updatedAt';

export interface NoteFilters {
  videoId?: string;
  query: string;
}

/** Keeps the most recently edited version of each note, and returns the number written. */
export function upsertNotes(executor: SqlExecutor, notes: readonly Note[]): Promise<number> {
  const rows = notes.map((note) => ({
    ...note,
    firstLine: FIRST_LINE_PATTERN.exec(note.text)?.[0],
    searchText: normalizeSearchText(note.text),
  }));
  return insertRows(
    executor,
    'notes',
    rows,
    `DO UPDATE SET timestampMs = excluded.timestampMs, updatedAt = excluded.updatedAt,
       firstLine = excluded.firstLine, searchText = excluded.searchText, text = excluded.text
     WHERE excluded.updatedAt > updatedAt`,
  );
}

export function findNote(executor: SqlExecutor, id: string): Promise<Note | null> {
  return executor.selectFirst(`SELECT ${NOTE_COLUMNS} FROM notes WHERE id = ?`, [id]);
}

export function listAllNotes(executor: SqlExecutor): Promise<Note[]> {
  return executor.selectAll(`SELECT ${NOTE_COLUMNS} FROM notes`);
}

/** The query matches a note's text or its video's title. */
export function listNoteSummaries(
  executor: SqlExecutor,
  { videoId, query }: NoteFilters,
  limit: number,
): Promise<NoteSummary[]> {
  return executor.selectAll(
    `SELECT id, videoId, timestampMs, firstLine FROM notes
     WHERE (?1 IS NULL OR videoId = ?1)
       AND (?2 = '' OR instr(searchText, ?2) OR videoId IN (SELECT id FROM videos WHERE instr(searchTitle, ?2)))
     ORDER BY updatedAt DESC LIMIT ?3`,
    [videoId ?? null, normalizeSearchText(query), limit],
  );
}

export async function deleteNote(executor: SqlExecutor, id: string): Promise<void> {
  await executor.executeStatement('DELETE FROM notes WHERE id = ?', [id]);
}
