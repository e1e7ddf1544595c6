import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { RecordExercise } from '@/components/recordings/RecordExercise';
import { SegmentedControl } from '@/components/ui';
import { useOpenDrill } from '@/hooks/drills/useOpenDrill';
import { usePlayerSession } from '@/hooks/player/usePlayerSession';
import type { DrillScore } from '@/lib/drills/drillResult';
import { addLineScore, type LineScore } from '@/lib/drills/sessionScores';
import type { DrillKind } from '@/lib/playback/activity';
import { spacingScale } from '@/theme';

import { DRILL_CHOICES } from './drillChoices';
import { DrillSummary } from './DrillSummary';
import { ListenExercise } from './ListenExercise';
import { SpeakExercise } from './SpeakExercise';

const EXERCISES = { listen: ListenExercise, speak: SpeakExercise, record: RecordExercise };

interface Props {
  kind: DrillKind;
  lineIndex: number;
  /** Leaves out the drill switch. */
  isCompact: boolean;
  onClose: () => void;
}

/** One drill session: an exercise per line, then the summary. */
export function DrillPane({ kind, lineIndex, isCompact, onClose }: Props): ReactNode {
  const line = usePlayerSession().lines[lineIndex];
  const openDrill = useOpenDrill();
  const [scores, setScores] = useState<LineScore[]>([]);
  const Exercise = EXERCISES[kind];

  function addScore(score: DrillScore): void {
    setScores((previousScores) => addLineScore(previousScores, { ...score, lineIndex }));
  }

  function restartSession(): void {
    setScores([]);
    openDrill(kind, 0);
  }

  return (
    <>
      {line && !isCompact && (
        <View style={styles.drillSwitch}>
          <SegmentedControl
            choices={DRILL_CHOICES}
            value={kind}
            onChange={(chosenKind) => openDrill(chosenKind, lineIndex)}
          />
        </View>
      )}
      {line ? (
        <Exercise
          // Corrected subtitles can replace the text under the same index.
          key={`${lineIndex} ${line.text}`}
          line={line}
          onScore={addScore}
          onNext={() => openDrill(kind, lineIndex + 1)}
        />
      ) : (
        <DrillSummary
          scores={scores}
          restartLabel="Start again"
          onRestart={restartSession}
          onDone={onClose}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  drillSwitch: { paddingHorizontal: spacingScale.lg, paddingTop: spacingScale.sm },
});
