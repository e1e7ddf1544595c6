import { act } from '@testing-library/react-native';

import { insertMyWords } from '@/lib/database/myWords';
import type { MyWord } from '@/lib/vocabulary/myWord';

import { advanceTime, openTab, pressButton } from './actions';
import { type FakeDevice, launchApp } from './launchApp';

export async function launchVocabulary(words: MyWord[] = []) {
  const device = await launchApp({ prepare: ({ database }) => insertMyWords(database, words) });
  await openTab('Vocabulary');
  return device;
}

export async function launchGame(title: string, words: MyWord[]) {
  const device = await launchVocabulary(words);
  await pressButton(new RegExp(`^${title},`));
  return device;
}

export async function pressButtons(...names: (string | RegExp)[]) {
  for (const name of names) await pressButton(name);
}

/** Delays the first write until all the buttons have been pressed. */
export async function pressDuringWrite({ connection }: FakeDevice, ...names: string[]) {
  let resumeWrite;
  const resumption = new Promise((resolve) => (resumeWrite = resolve));
  jest.spyOn(connection, 'runAsync').mockImplementationOnce(async (sql, parameters) => {
    await resumption;
    return connection.runAsync(sql, parameters);
  });
  await pressButtons(...names);
  await act(() => resumeWrite());
  await advanceTime();
}

export function waitForSummary() {
  return advanceTime(400);
}
