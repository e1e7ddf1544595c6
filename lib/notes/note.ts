import * as v from 'valibot';

import { idSchema, textSchema, timestampSchema, wholeNumberSchema } from '@/lib/fieldSchemas';

export const MAX_NOTE_LENGTH = 5000;

/** Counts code points, so that an emoji is one character. */
export function getNoteLength(text: string): number {
  return [...text.trim()].length;
}

export const noteTextSchema = v.pipe(
  textSchema,
  v.trim(),
  v.nonEmpty('Write something before saving.'),
  v.check(
    (text) => getNoteLength(text) <= MAX_NOTE_LENGTH,
    'A note can have up to 5,000 characters.',
  ),
);

export const noteSchema = v.object({
  id: idSchema,
  videoId: v.nullable(idSchema),
  timestampMs: v.nullable(wholeNumberSchema),
  text: noteTextSchema,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

export type Note = v.InferOutput<typeof noteSchema>;

export type NoteDraft = Pick<Note, 'videoId' | 'timestampMs' | 'text'> & Partial<Note>;

export interface NoteSummary extends Pick<Note, 'id' | 'videoId' | 'timestampMs'> {
  firstLine: string;
}
