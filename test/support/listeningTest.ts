import { advanceTime, pressButton, pressControl, typeText } from './actions';
import { buildLines, buildVideo } from './factories';
import { launchPlayer } from './launchApp';

/** Each line has one possible gap. */
export const TALK_TEXTS = [
  'We are in the library.',
  'It is only £15.',
  'They are here on Tuesday.',
  'These are your tickets.',
  'There is a harbour.',
  'It is by the station.',
  'You can have a sandwich.',
  'We are there at 9:30.',
  'This is our garden.',
  'That was the museum.',
];
export const TALK_ANSWERS = [
  'library',
  '£15',
  'Tuesday',
  'tickets',
  'harbour',
  'station',
  'sandwich',
  '9:30',
  'garden',
  'museum',
];

export function buildTalkLines(texts = TALK_TEXTS, lineDurationMs = 6000) {
  return buildLines(texts).map((line) => ({
    ...line,
    startMs: 1000 + line.index * lineDurationMs,
    endMs: 1000 + (line.index + 1) * lineDurationMs,
  }));
}

export async function openListeningTest() {
  await pressControl('tab', 'Practise');
  await pressButton(/^Listening test/);
}

/** Opens a test whose passage runs from 0:01 to 1:01. */
export async function launchListeningTest(options?: Parameters<typeof launchPlayer>[0]) {
  const apiData = {
    videos: [buildVideo({ durationSec: 120 })],
    lines: buildTalkLines([...TALK_TEXTS, 'Goodbye.']),
    words: [],
  };
  const device = await launchPlayer({ apiData, ...options });
  await openListeningTest();
  return device;
}

export async function playPassageFor(durationMs: number) {
  await pressButton('Start now');
  await advanceTime(durationMs);
}

export async function typeAnswers(answers: string[]) {
  for (const [index, answer] of answers.entries())
    await typeText(`Answer ${index + 1} of 10`, answer);
}

export async function finishWithAnswers(answers: string[]) {
  await typeAnswers(answers);
  await pressButton('Finish early');
  if (answers.length < TALK_ANSWERS.length) await pressButton('Finish anyway');
}
