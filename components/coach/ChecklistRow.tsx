import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Badge, Card, LinearProgress, ListRow } from '@/components/ui';
import { type ChecklistItem, isItemDone } from '@/lib/coach/checklist';
import { formatCount, formatDuration } from '@/lib/text/format';
import { spacingScale, type Tone } from '@/theme';

function describeItem({ kind, targetAmount }: ChecklistItem): {
  icon: string;
  tone: Tone;
  title: string;
  description: string;
} {
  switch (kind) {
    case 'review':
      return {
        icon: 'clone',
        tone: 'purple',
        title: `Review ${formatCount(targetAmount, 'word')}`,
        description: 'The ones you are about to forget',
      };
    case 'watch':
      return {
        icon: 'play',
        tone: 'blue',
        title: `Watch for ${formatDuration(targetAmount * 1000)}`,
        description: "Today's video, with subtitles",
      };
    case 'newWords':
      return {
        icon: 'plus',
        tone: 'orange',
        title: `Save ${formatCount(targetAmount, 'new word')}`,
        description: 'Hold a word, or use the word list',
      };
    case 'drill':
      return {
        icon: 'headphones',
        tone: 'purple',
        title: `Practise ${formatCount(targetAmount, 'line')}`,
        description: 'Listen and fill the gaps, or speak',
      };
  }
}

interface Props {
  item: ChecklistItem;
  onPress: () => void;
}

export function ChecklistRow({ item, onPress }: Props): ReactNode {
  const row = describeItem(item);
  const isDone = isItemDone(item);
  return (
    <Card style={styles.card}>
      {isDone ? (
        <ListRow icon="check" tone="green" title={row.title} description="Done" onPress={onPress} />
      ) : (
        <ListRow {...row} onPress={onPress}>
          <Badge tone="grey" label={`${Math.max(1, Math.floor(item.durationSeconds / 60))} min`} />
        </ListRow>
      )}
      {!isDone && item.completedFraction > 0 && (
        <LinearProgress label={row.title} fraction={item.completedFraction} height={4} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacingScale.md },
});
