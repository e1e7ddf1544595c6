import type { DrillScore } from './drillResult';

export interface LineScore extends DrillScore {
  lineIndex: number;
}

/** A repeated attempt at a line replaces the earlier one, so that the summary counts it once. */
export function addLineScore(scores: readonly LineScore[], score: LineScore): LineScore[] {
  const otherScores = scores.filter(
    ({ type, lineIndex }) => type !== score.type || lineIndex !== score.lineIndex,
  );
  return [...otherScores, score];
}

export function sumScores(scores: readonly DrillScore[], type: DrillScore['type']): DrillScore {
  const scoresOfType = scores.filter((score) => score.type === type);
  return {
    type,
    correct: scoresOfType.reduce((sum, { correct }) => sum + correct, 0),
    total: scoresOfType.reduce((sum, { total }) => sum + total, 0),
    errorTypes: scoresOfType.flatMap(({ errorTypes }) => errorTypes),
  };
}
