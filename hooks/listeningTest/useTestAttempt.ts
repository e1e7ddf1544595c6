import { useState } from 'react';

import { announceScore } from '@/hooks/drills/useSubmitScore';
import { DRILL_RESULTS_QUERY_KEY } from '@/hooks/queryKeys';
import { useDatabaseMutation } from '@/hooks/useDatabaseMutation';
import type { Database } from '@/lib/database/database';
import { saveDrillResults } from '@/lib/database/drillResults';
import { deleteTestDraft, saveTestDraft } from '@/lib/database/testDrafts';
import { scoreBlanks } from '@/lib/drills/gradeLine';
import { buildTestResults, type GradedQuestion, gradeTest } from '@/lib/listeningTest/gradeTest';
import type { TestDraft } from '@/lib/listeningTest/listeningTest';

import { TEST_DRAFT_QUERY_KEY } from './useTestDraft';

interface TestAttempt {
  draft: TestDraft;
  /** Null until the test is finished. */
  gradedQuestions: GradedQuestion[] | null;
  hasSaveFailed: boolean;
  setAnswer: (questionIndex: number, answer: string) => void;
  finishTest: () => void;
  retrySave: () => void;
}

async function replaceDraftWithResults(database: Database, draft: TestDraft): Promise<void> {
  await saveDrillResults(database, buildTestResults(draft, new Date()));
  await deleteTestDraft(database, draft.videoId);
}

/** Saves every change of an answer, so that neither leaving nor the end of the process loses it. */
export function useTestAttempt(initialDraft: TestDraft): TestAttempt {
  const [draft, setDraft] = useState(initialDraft);
  const [gradedQuestions, setGradedQuestions] = useState<GradedQuestion[] | null>(null);
  const { mutate: saveDraft } = useDatabaseMutation(TEST_DRAFT_QUERY_KEY, saveTestDraft);
  const { mutate: saveResults, isError: hasSaveFailed } = useDatabaseMutation(
    DRILL_RESULTS_QUERY_KEY,
    replaceDraftWithResults,
  );

  function setAnswer(questionIndex: number, answer: string): void {
    const changedDraft = { ...draft, answers: draft.answers.with(questionIndex, answer) };
    setDraft(changedDraft);
    saveDraft(changedDraft);
  }

  function finishTest(): void {
    const questions = gradeTest(draft);
    setGradedQuestions(questions);
    saveResults(draft);
    announceScore(scoreBlanks(questions.map(({ blank }) => blank)));
  }

  return {
    draft,
    gradedQuestions,
    hasSaveFailed,
    setAnswer,
    finishTest,
    retrySave: () => saveResults(draft),
  };
}
