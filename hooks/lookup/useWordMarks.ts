import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { usePlayerSession } from '@/hooks/player/usePlayerSession';
import { MY_WORDS_QUERY_KEY } from '@/hooks/queryKeys';
import { useDatabase } from '@/hooks/useDatabase';
import { listSavedForms } from '@/lib/database/myWords';
import { getWordMark, type WordIndex, type WordMark } from '@/lib/lookup/wordIndex';
import { normalizeText } from '@/lib/text/normalize';
import { splitWords } from '@/lib/text/tokenize';

/** Returns the function that tells whether a word of this video is saved or in its word list. */
export function useWordMarks(wordIndex: WordIndex): (word: string) => WordMark {
  const { video, lines } = usePlayerSession();
  const database = useDatabase();
  const listedForms = [...wordIndex.keys()];
  const { data } = useQuery({
    queryKey: [MY_WORDS_QUERY_KEY, 'savedForms', video.id, listedForms],
    queryFn: () => {
      const spokenWords = new Set(lines.flatMap((line) => splitWords(line.text)));
      return listSavedForms(database, [...listedForms, ...[...spokenWords].map(normalizeText)]);
    },
    placeholderData: keepPreviousData,
  });
  const savedForms = new Set(data);
  return (word) => getWordMark(word, wordIndex, savedForms);
}
