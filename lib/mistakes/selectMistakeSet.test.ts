import { buildDrillResult } from '@/test/support/drillFactories';
import { buildLines, buildVideo, LINE_TEXTS } from '@/test/support/factories';

import { selectMistakeSet } from './selectMistakeSet';

const START_OF_TODAY = new Date(2027, 0, 8);
const MISSED_YESTERDAY = buildDrillResult({ at: new Date(2027, 0, 7, 23, 59).toISOString() });

function buildSource(texts, attempts = [], id = 'first') {
  return { video: buildVideo({ id }), lines: buildLines(texts, id), attempts };
}

function selectSet(sources, recentErrorTypes = []) {
  return selectMistakeSet(sources, {
    recentErrorTypes,
    missedBefore: START_OF_TODAY,
    random: () => 0,
  });
}

function listAnswers(items) {
  return items.flatMap(({ blanks }) => blanks.map(({ expectedText }) => expectedText));
}

test('brings back the word that was missed yesterday', () => {
  expect(listAnswers(selectSet([buildSource(LINE_TEXTS, [MISSED_YESTERDAY])]))).toEqual(['years']);
});

test('holds back a line that was missed today', () => {
  expect(selectSet([buildSource([LINE_TEXTS[0]], [buildDrillResult()])], ['plural'])).toEqual([]);
});

test('finds a moved line by its text', () => {
  const source = buildSource(['Hello.', ...LINE_TEXTS], [MISSED_YESTERDAY]);

  expect(selectSet([source])).toMatchObject([{ line: { index: 1 } }]);
});

test('finds a reworded line by its start time', () => {
  const source = buildSource(['I have lived here for ages'], [MISSED_YESTERDAY]);

  expect(listAnswers(selectSet([source]))).toEqual(['lived', 'ages']);
});

test('drops a missed line that the subtitles no longer have', () => {
  const source = buildSource(['Hello.'], [{ ...MISSED_YESTERDAY, lineStartMs: 30_000 }]);

  expect(selectSet([source])).toEqual([]);
});

test('drops a missed line that was answered right after it moved', () => {
  const correctResult = buildDrillResult({ lineStartMs: 4000, correct: 2, errorTypes: [] });
  const source = buildSource(['Hello.', ...LINE_TEXTS], [correctResult, MISSED_YESTERDAY]);

  expect(selectSet([source])).toEqual([]);
});

test.each([
  [['plural', 'number', 'number'], ['£15']],
  [['number', 'plural', 'plural'], ['tickets']],
  [['omission', 'omission', 'verbEnding'], ['closed']],
  [['omission'], ['£15', 'tickets', 'closed']],
])('after the mistakes %j, blanks %j in unseen lines', (recentErrorTypes, expectedAnswers) => {
  const source = buildSource(['It is only £15.', 'These are your tickets.', 'It has now closed.']);

  expect(listAnswers(selectSet([source], recentErrorTypes))).toEqual(expectedAnswers);
});

test('keeps the lines of each video together', () => {
  const sources = ['first', 'second'].map((id) =>
    buildSource(LINE_TEXTS.slice(0, 3), [MISSED_YESTERDAY], id),
  );

  const videoIds = selectSet(sources, ['plural']).map(({ line }) => line.videoId);

  expect(videoIds).toEqual(['first', 'first', 'second', 'second']);
});

test('takes the ten oldest of twelve missed lines', () => {
  const texts = Array.from({ length: 12 }, (_, index) => `This is line ${index}.`);
  const attempts = buildLines(texts).map(({ index, startMs, text }) =>
    buildDrillResult({
      lineStartMs: startMs,
      lineText: text,
      at: new Date(2026, 11, 20 - index).toISOString(),
    }),
  );

  const lineIndexes = selectSet([buildSource(texts, attempts)]).map(({ line }) => line.index);

  expect(lineIndexes).toEqual([2, 3, 4, 5, 6, 7, 8, 9, 10, 11]);
});
