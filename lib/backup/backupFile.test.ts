import fc from 'fast-check';

import { buildBackupContent } from '@/test/support/backupFactory';
import { createTestDataSources } from '@/test/support/dataSources';
import { buildMyWord } from '@/test/support/wordFactories';

import { BackupFileError, parseBackup, readBackupFile } from './backupFile';
import { mergeBackupTables } from './backupTables';

const CONTENT = buildBackupContent();
const TEXT = JSON.stringify(CONTENT);

test('reads a file that an editor saved with a BOM, indentation and CRLF', () => {
  const editedText = `\ufeff${JSON.stringify(CONTENT, null, 2).replaceAll('\n', '\r\n')}\r\n`;

  expect(parseBackup(editedText)).toEqual(parseBackup(TEXT));
});

test.each([
  ['another JSON file', '{"name":"x"}', "This file isn't a Clipband backup."],
  ['a CSV file', 'Word,Meaning', "This file isn't a Clipband backup."],
  ['deep nesting', '['.repeat(200_000), "This file isn't a Clipband backup."],
  ['a truncated backup', TEXT.slice(0, 200), 'This backup is incomplete or damaged.'],
  [
    'a newer version',
    JSON.stringify({ ...CONTENT, version: 2 }),
    'This backup is from a newer Clipband. Update the app first.',
  ],
  [
    'an invalid record',
    JSON.stringify({ ...CONTENT, words: [buildMyWord({ box: 'other' })] }),
    'This backup is damaged at words.0.box.',
  ],
])('rejects %s by its cause', (_description, text, expectedMessage) => {
  expect(() => parseBackup(text)).toThrow(expectedMessage);
});

test('refuses a file above 100 MB without reading it', async () => {
  await expect(readBackupFile({ sizeBytes: 100_000_001 })).rejects.toThrow('100 MB');
});

test('rejects every truncation of a backup', () => {
  const isRejected = fc.property(fc.nat(TEXT.length - 1), (length) => {
    expect(() => parseBackup(TEXT.slice(0, length))).toThrow(BackupFileError);
  });

  fc.assert(isRejected, { seed: 1 });
});

test('any value in any field is either rejected by cause or stored', async () => {
  const { database } = await createTestDataSources();
  const fields = ['words', 'notes', 'drillResults', 'practiceDays', 'watchHistory'].flatMap(
    (table) => Object.keys(CONTENT[table][0]).map((column) => ({ table, column })),
  );

  const neverFailsInSql = fc.asyncProperty(
    fc.constantFrom(...fields),
    fc.jsonValue({ stringUnit: 'binary', maxDepth: 1 }),
    async ({ table, column }, value) => {
      const text = JSON.stringify({
        ...CONTENT,
        [table]: [{ ...CONTENT[table][0], [column]: value }],
      });

      const error = await readBackupFile({ sizeBytes: 0, readText: async () => text })
        .then((backup) => mergeBackupTables(database, backup))
        .then(
          () => null,
          (reason) => reason,
        );

      expect(error === null || error instanceof BackupFileError).toBe(true);
    },
  );

  await fc.assert(neverFailsInSql, { seed: 1, numRuns: 1000 });
});
