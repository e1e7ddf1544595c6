export interface TextFile {
  name: string;
  mimeType: string;
  content: string;
}

export interface PickedFile {
  sizeBytes: number;
  readText: () => Promise<string>;
}

/** Moves files between the app and wherever the learner keeps them. */
export interface FileExchange {
  shareFile: (file: TextFile) => Promise<void>;
  /** Resolves to null when the learner cancels. */
  pickFile: () => Promise<PickedFile | null>;
}
