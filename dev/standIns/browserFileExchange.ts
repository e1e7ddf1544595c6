import { getDocumentAsync } from 'expo-document-picker';

import type { FileExchange } from '@/lib/services/files/fileExchange';

export const browserFileExchange: FileExchange = {
  async shareFile({ name, mimeType, content }) {
    const link = document.createElement('a');
    link.download = name;
    link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
    link.click();
  },

  async pickFile() {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
    return file ? { sizeBytes: file.size, readText: () => file.text() } : null;
  },
};
