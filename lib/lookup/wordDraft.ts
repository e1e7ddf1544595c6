import type { SubtitleLine, VideoWord } from '@/lib/api/types';
import { normalizeText } from '@/lib/text/normalize';
import { tokenizeText } from '@/lib/text/tokenize';
import type { WordDraft } from '@/lib/vocabulary/myWord';

/** A word as it occurs in a line. */
export interface WordOccurrence {
  form: string;
  line: SubtitleLine;
}

interface WordMeanings {
  headword: string;
  meaningEn: string | undefined;
  translation: string | undefined;
}

export function findExampleOccurrence(
  entry: VideoWord,
  lines: readonly SubtitleLine[],
): WordOccurrence | null {
  const line = lines[entry.exampleLineIndex];
  if (!line) return null;
  const token = tokenizeText(line.text).find(({ word }) =>
    entry.forms.includes(word.toLowerCase()),
  );
  return { form: token?.word ?? entry.word, line };
}

export function buildWordDraft(
  { form, line }: WordOccurrence,
  { headword, meaningEn, translation }: WordMeanings,
): WordDraft {
  // The translator returns a word that it does not know unchanged, which explains nothing.
  const isTranslated =
    translation !== undefined && normalizeText(translation) !== normalizeText(headword);
  return {
    word: headword,
    meaning: isTranslated ? translation : (meaningEn ?? ''),
    meaningEn: meaningEn ?? null,
    sourceVideoId: line.videoId,
    sourceLineStartMs: line.startMs,
    sourceLineText: line.text,
    sourceForm: normalizeText(form),
  };
}
