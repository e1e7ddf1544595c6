import type { ReactNode } from 'react';

import { Button, ErrorState, ScreenContainer, ScreenScrollView } from '@/components/ui';
import { requestConfirmation } from '@/stores/confirmationStore';
import { StoreHydrationError } from '@/stores/createPersistedStore';
import { showSaveFailure } from '@/stores/toastStore';

interface Props {
  error: Error;
  onRetry: () => void;
}

export function StartupFailureScreen({ error, onRetry }: Props): ReactNode {
  function confirmReset(hydrationError: StoreHydrationError): void {
    requestConfirmation({
      title: 'Reset what cannot be read?',
      message:
        'Your settings or favourites start again. Your words, notes and recordings are kept.',
      confirmLabel: 'Reset',
      onConfirm: () => hydrationError.archiveStoredValue().then(onRetry, showSaveFailure),
    });
  }

  return (
    <ScreenContainer>
      <ScreenScrollView>
        <ErrorState
          title="Couldn't open your saved data"
          message="Nothing has been deleted. Check that your phone has free space and that Clipband is up to date, then try again."
          onRetry={onRetry}
        />
        {error instanceof StoreHydrationError && (
          <Button
            variant="text"
            label="Reset unreadable settings"
            onPress={() => confirmReset(error)}
          />
        )}
      </ScreenScrollView>
    </ScreenContainer>
  );
}
