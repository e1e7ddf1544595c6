import { createWordDatabase } from '@/test/support/wordDatabase';
import {
  buildMyWord,
  buildMyWords,
  buildNumberedWords,
  HARBOUR_SOURCE,
  TODAY,
} from '@/test/support/wordFactories';

import {
  findMyWordByForm,
  getWordCounts,
  listAllMyWords,
  listMyWords,
  mergeMyWords,
  updateMyWord,
} from './myWords';

const EARLIER = '2026-12-01T00:00:00.000Z';
const LATER = '2027-02-01T00:00:00.000Z';

async function searchWords(database, query, page = { offset: 0, limit: 50 }) {
  const words = await listMyWords(database, { box: null, query }, page);
  return words.map(({ word }) => word);
}

test('returns a word as it was saved, without derived columns', async () => {
  const word = buildMyWord({ ...HARBOUR_SOURCE, stability: 2.3065, difficulty: 2 });
  const database = await createWordDatabase([word]);

  expect(await listAllMyWords(database)).toEqual([word]);
  expect(await findMyWordByForm(database, 'Harbour')).toEqual(word);
});

test('counts overdue words as due', async () => {
  const database = await createWordDatabase(
    ['2027-01-07', '2027-01-08', '2027-01-09'].map((dueDate) =>
      buildMyWord({ word: dueDate, dueDate }),
    ),
  );

  expect((await getWordCounts(database, TODAY)).due).toBe(2);
});

test('pages from the newest word', async () => {
  const database = await createWordDatabase(buildNumberedWords(6));

  expect(await searchWords(database, '', { offset: 2, limit: 2 })).toEqual(['word 3', 'word 2']);
});

describe('search', () => {
  test.each([
    ['PROSPERO', 'próspero'],
    ['ГАВ', 'гавань'],
    ['duong', 'Đường'],
    ['ΘΑΛΑΣ', 'θάλασσα'],
    ['isik', 'ışık'],
    ['strasse', 'Straße'],
    ['ميناء', 'مِينَاء'],
    ['נמל', 'נָמָל'],
    ['港', '港口'],
    ['%', '100%'],
  ])('for %s finds the meaning %s', async (query, meaning) => {
    const database = await createWordDatabase(buildMyWords({ expected: meaning, other: 'otro' }));

    expect(await searchWords(database, query)).toEqual(['expected']);
  });

  test('finds a word by its edited English definition', async () => {
    const database = await createWordDatabase(buildMyWords());

    await updateMyWord(database, buildMyWord({ meaningEn: 'a sheltered port' }));

    expect(await searchWords(database, 'sheltered')).toEqual(['harbour']);
  });
});

describe('merge', () => {
  test('counts only the words that it adds', async () => {
    const database = await createWordDatabase([buildMyWord({ updatedAt: EARLIER })]);

    expect(await mergeMyWords(database, buildMyWords())).toBe(4);
  });

  test('adds nothing when repeated', async () => {
    const database = await createWordDatabase();
    await mergeMyWords(database, buildMyWords());

    expect(await mergeMyWords(database, buildMyWords())).toBe(0);
  });

  test('accepts an empty list', async () => {
    expect(await mergeMyWords(await createWordDatabase(), [])).toBe(0);
  });

  test.each([
    [LATER, 'mastered'],
    [EARLIER, 'learning'],
  ])(
    'of the same word with another id, updated at %s, leaves it %s',
    async (updatedAt, expectedBox) => {
      const database = await createWordDatabase([buildMyWord()]);

      await mergeMyWords(database, [buildMyWord({ word: 'HARBOUR', box: 'mastered', updatedAt })]);

      expect(await listAllMyWords(database)).toMatchObject([{ id: 'harbour', box: expectedBox }]);
    },
  );

  test.each([
    [LATER, 'harbor'],
    [EARLIER, 'harbour'],
  ])('of a word renamed at %s leaves only %s', async (updatedAt, expectedWord) => {
    const database = await createWordDatabase([buildMyWord()]);

    await mergeMyWords(database, [buildMyWord({ id: 'harbour', word: 'harbor', updatedAt })]);

    expect(await searchWords(database, '')).toEqual([expectedWord]);
  });

  test("adds a word that has a renamed word's old spelling", async () => {
    const database = await createWordDatabase([buildMyWord()]);

    await mergeMyWords(database, [
      buildMyWord({ id: 'new', updatedAt: LATER }),
      buildMyWord({ id: 'harbour', word: 'harbor', updatedAt: LATER }),
    ]);

    expect(await searchWords(database, '')).toEqual(['harbour', 'harbor']);
  });
});
