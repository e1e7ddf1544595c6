import type { SubtitleLine } from '@/lib/api/types';
import type { DrillScore } from '@/lib/drills/drillResult';

/** An exercise holds the state of one line, so its parent gives it a `key` per line. */
export interface ExerciseProps {
  line: SubtitleLine;
  onNext: () => void;
}

export interface ScoredExerciseProps extends ExerciseProps {
  /** Called once per attempt. The exercise saves the result itself. */
  onScore: (score: DrillScore) => void;
}
