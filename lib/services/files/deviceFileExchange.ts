import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileExchange } from './fileExchange';

export const deviceFileExchange: FileExchange = {
  async shareFile({ name, mimeType, content }) {
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    file.write(content);
    await shareAsync(file.uri, { mimeType });
  },

  async pickFile() {
    // No type filter: messaging and cloud apps often give a JSON file a generic MIME type.
    const [asset] = (await getDocumentAsync()).assets ?? [];
    if (!asset) return null;
    const file = new File(asset.uri);
    return { sizeBytes: file.size, readText: () => file.text() };
  },
};
