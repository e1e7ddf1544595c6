type PathPart = string | { uri: string };

/** The paths of the files and directories that exist. */
export const existingPaths = new Set<string>();

// The rest imitates the part of expo-file-system that recordings use.

export const Paths = { document: '/documents', availableDiskSpace: 1e9 };

class Entry {
  uri: string;

  constructor(...parts: PathPart[]) {
    this.uri = parts.map((part) => (typeof part === 'string' ? part : part.uri)).join('/');
  }

  get name(): string {
    return this.uri.slice(this.uri.lastIndexOf('/') + 1);
  }

  get exists(): boolean {
    return existingPaths.has(this.uri);
  }

  delete(): void {
    if (!existingPaths.delete(this.uri)) throw new Error(`no such entry: uri=${this.uri}`);
  }
}

export class File extends Entry {
  async move(directory: Directory): Promise<void> {
    if (!directory.exists) throw new Error(`no such directory: uri=${directory.uri}`);
    this.delete();
    this.uri = `${directory.uri}/${this.name}`;
    existingPaths.add(this.uri);
  }
}

export class Directory extends Entry {
  create(): void {
    existingPaths.add(this.uri);
  }

  list(): File[] {
    if (!this.exists) throw new Error(`no such directory: uri=${this.uri}`);
    const childPaths = [...existingPaths].filter((path) => path.startsWith(`${this.uri}/`));
    return childPaths.map((path) => new File(path));
  }
}
