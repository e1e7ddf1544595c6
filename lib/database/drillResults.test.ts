import * as v from 'valibot';

import { drillResultSchema } from '@/lib/drills/drillResult';
import { createTestDataSources } from '@/test/support/dataSources';
import { buildDrillResult } from '@/test/support/drillFactories';

import { insertDrillResults, listAllDrillResults } from './drillResults';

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

test('the schema rejects more correct answers than the total', () => {
  expect(v.is(drillResultSchema, buildDrillResult({ correct: 3, total: 2 }))).toBe(false);
});
