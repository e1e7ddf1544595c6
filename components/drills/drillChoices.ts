import type { DrillKind } from '@/lib/playback/activity';
import type { Tone } from '@/theme';

interface DrillChoice {
  value: DrillKind;
  label: string;
  icon: string;
  tone: Tone;
  /** Names the drill where it starts from the first line. */
  title: string;
  description: string;
}

export const DRILL_CHOICES: readonly DrillChoice[] = [
  {
    value: 'listen',
    label: 'Listen',
    icon: 'headphones',
    tone: 'blue',
    title: 'Practise this video',
    description: 'Listen to each line and fill in the blanks',
  },
  {
    value: 'speak',
    label: 'Speak',
    icon: 'comment-dots',
    tone: 'green',
    title: 'Speak each line',
    description: 'See how many words you say correctly',
  },
  {
    value: 'record',
    label: 'Record',
    icon: 'microphone',
    tone: 'orange',
    title: 'Record and compare',
    description: "Hear your voice beside the speaker's",
  },
];
