import { useOwnershipSync } from '@/hooks/billing/useOwnershipSync';
import { useCacheMaintenance } from '@/hooks/catalogue/useCacheMaintenance';
import { useOrphanFileCleanup } from '@/hooks/recordings/useOrphanFileCleanup';

/** Runs the work that belongs to no screen, apart from the navigator so that it re-renders none. */
export function BackgroundTasks(): null {
  useCacheMaintenance();
  useOwnershipSync();
  useOrphanFileCleanup();
  return null;
}
