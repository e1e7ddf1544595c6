import type { CatalogueUpdates } from '@/lib/services/catalogueUpdates/catalogueUpdates';

export class FakeCatalogueUpdates implements CatalogueUpdates {
  readonly listeners = new Set<() => void>();

  subscribe(onChange: () => void): () => void {
    this.listeners.add(onChange);
    return () => void this.listeners.delete(onChange);
  }

  emitChange(): void {
    this.listeners.forEach((listener) => listener());
  }
}
