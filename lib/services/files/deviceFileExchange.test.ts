import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';

import { deviceFileExchange } from './deviceFileExchange';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test('reads back the content of a file that it shared', async () => {
  await deviceFileExchange.shareFile({
    name: 'words.csv',
    mimeType: 'text/csv',
    content: 'próspero',
  });
  const [uri] = jest.mocked(shareAsync).mock.lastCall;
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [{ uri }] });

  const file = await deviceFileExchange.pickFile();

  expect(await file.readText()).toBe('próspero');
});

test('returns null when the picker is cancelled', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await deviceFileExchange.pickFile()).toBeNull();
});
