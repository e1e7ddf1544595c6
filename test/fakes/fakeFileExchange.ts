import type { FileExchange, PickedFile, TextFile } from '@/lib/services/files/fileExchange';

export class FakeFileExchange implements FileExchange {
  readonly sharedFiles: TextFile[] = [];
  /** Null cancels the picker. */
  pickedContent: string | null = null;

  async shareFile(file: TextFile): Promise<void> {
    this.sharedFiles.push(file);
  }

  async pickFile(): Promise<PickedFile | null> {
    const content = this.pickedContent;
    return content === null ? null : { sizeBytes: content.length, readText: async () => content };
  }
}
