import * as v from 'valibot';

import { drillResultSchema } from '@/lib/drills/drillResult';
import { createTestDataSources } from '@/test/support/dataSources';
import { buildDrillResult } from '@/test/support/drillFactories';

import {
  insertDrillResults,
  listAllDrillResults,
  listLatestListenResults,
  saveDrillResults,
} from './drillResults';
import { listPracticeDays } from './practiceDays';

test('lists a stored result in the shape of its schema', async () => {
  const { database } = await createTestDataSources();
  await insertDrillResults(database, [buildDrillResult()]);

  const [result] = await listAllDrillResults(database);

  expect(v.parse(drillResultSchema, result)).toEqual(buildDrillResult());
});

test('skips a result whose id exists', async () => {
  const { database } = await createTestDataSources();
  const results = [buildDrillResult({ id: 'first' }), buildDrillResult({ id: 'second' })];
  await insertDrillResults(database, results.slice(0, 1));

  expect(await insertDrillResults(database, results)).toBe(1);
});

test('counts a result that is saved twice as one practised line', async () => {
  const { database } = await createTestDataSources();
  await saveDrillResults(database, [buildDrillResult()]);

  await saveDrillResults(database, [buildDrillResult()]);

  expect(await listPracticeDays(database)).toMatchObject([{ lineCount: 1 }]);
});

test.each([
  ['a later Listen result replaces', { at: '2027-02-01T00:00:00.000Z' }, 'second'],
  ['a restored older result keeps', { at: '2026-12-01T00:00:00.000Z' }, 'first'],
  ['a Speak result keeps', { type: 'speak', at: '2027-02-01T00:00:00.000Z' }, 'first'],
])('%s the latest Listen result of a line', async (_, overrides, expectedId) => {
  const { database } = await createTestDataSources();
  const result = buildDrillResult({ id: 'first' });

  await insertDrillResults(database, [result, { ...result, id: 'second', ...overrides }]);

  expect(await listLatestListenResults(database, result.videoId)).toMatchObject([
    { id: expectedId },
  ]);
});

test('the schema rejects more correct answers than the total', () => {
  expect(v.is(drillResultSchema, buildDrillResult({ correct: 3, total: 2 }))).toBe(false);
});
