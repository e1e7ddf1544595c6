import type { TestDraft } from '@/lib/listeningTest/listeningTest';

import type { SqlExecutor } from './database';

export async function findTestDraft(
  executor: SqlExecutor,
  videoId: string,
): Promise<TestDraft | null> {
  const row = await executor.selectFirst<{ draft: string }>(
    'SELECT draft FROM testDrafts WHERE videoId = ?',
    [videoId],
  );
  return row && JSON.parse(row.draft);
}

export async function saveTestDraft(executor: SqlExecutor, draft: TestDraft): Promise<void> {
  await executor.executeStatement('REPLACE INTO testDrafts (videoId, draft) VALUES (?, ?)', [
    draft.videoId,
    JSON.stringify(draft),
  ]);
}

export async function deleteTestDraft(executor: SqlExecutor, videoId: string): Promise<void> {
  await executor.executeStatement('DELETE FROM testDrafts WHERE videoId = ?', [videoId]);
}
