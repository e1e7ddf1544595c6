import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import { usePlayerSession } from '@/hooks/player/usePlayerSession';
import { useDatabase } from '@/hooks/useDatabase';
import type { SubtitleLine } from '@/lib/api/types';
import { findTestDraft } from '@/lib/database/testDrafts';
import { buildListeningTest } from '@/lib/listeningTest/buildListeningTest';
import type { TestDraft } from '@/lib/listeningTest/listeningTest';

export const TEST_DRAFT_QUERY_KEY = 'testDraft';

function createTestDraft(videoId: string, lines: SubtitleLine[]): TestDraft | null {
  const test = buildListeningTest(lines, Math.random);
  return test && { ...test, id: randomUUID(), videoId, answers: test.questions.map(() => '') };
}

/** The open video's unfinished test, or a new one. Null when the video has too little speech. */
export function useTestDraft(): UseQueryResult<TestDraft | null> {
  const database = useDatabase();
  const { video, lines } = usePlayerSession();
  return useQuery({
    queryKey: [TEST_DRAFT_QUERY_KEY, video.id],
    queryFn: async () =>
      (await findTestDraft(database, video.id)) ?? createTestDraft(video.id, lines),
    staleTime: 0,
    gcTime: 0,
  });
}
