import * as v from 'valibot';

export const MAX_NOTE_LENGTH = 5000;

/** Counts code points, so that an emoji is one character. */
export function getNoteLength(text: string): number {
  return [...text.trim()].length;
}

export const noteTextSchema = v.pipe(
  v.string(),
  v.trim(),
  v.nonEmpty('Write something before saving.'),
  v.check(
    (text) => getNoteLength(text) <= MAX_NOTE_LENGTH,
    'A note can have up to 5,000 characters.',
  ),
);

export interface Note {
  id: string;
  videoId: string | null;
  timestampMs: number | null;
  text: string;
  createdAt: string;
  updatedAt: string;
}

export type NoteDraft = Pick<Note, 'videoId' | 'timestampMs' | 'text'> & Partial<Note>;

export interface NoteSummary extends Pick<Note, 'id' | 'videoId' | 'timestampMs'> {
  firstLine: string;
}
