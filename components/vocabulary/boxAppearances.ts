import type { WordBox } from '@/lib/vocabulary/myWord';
import type { Tone } from '@/theme';

export const BOX_APPEARANCES: Record<WordBox, { label: string; tone: Tone }> = {
  learning: { label: 'Learning', tone: 'orange' },
  reviewing: { label: 'Reviewing', tone: 'blue' },
  mastered: { label: 'Mastered', tone: 'green' },
};
