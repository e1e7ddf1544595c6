import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';

import { ErrorState, ScreenContainer, ScreenHeader } from '@/components/ui';
import { useAppNavigation } from '@/hooks/useAppNavigation';

function ScreenFailure({ resetErrorBoundary }: FallbackProps): ReactNode {
  const navigation = useAppNavigation();
  return (
    <ScreenContainer>
      <ScreenHeader
        title="Clipband"
        onBack={navigation.canGoBack() ? navigation.goBack : undefined}
      />
      <ErrorState
        title="Something went wrong"
        message="Everything that you saved is safe. Try this screen again."
        onRetry={resetErrorBoundary}
      />
    </ScreenContainer>
  );
}

/** A navigator's `screenLayout`: a screen that throws leaves the other screens usable. */
export function renderInErrorBoundary({ children }: PropsWithChildren): ReactElement {
  return <ErrorBoundary FallbackComponent={ScreenFailure}>{children}</ErrorBoundary>;
}
