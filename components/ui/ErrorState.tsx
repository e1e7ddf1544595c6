import type { ReactNode } from 'react';

import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface Props {
  title: string;
  message?: string;
  onRetry: () => void;
}

export function ErrorState({
  title,
  message = 'Check your connection and try again.',
  onRetry,
}: Props): ReactNode {
  return (
    <EmptyState icon="triangle-exclamation" tone="orange" title={title} message={message}>
      <Button variant="outline" icon="rotate-right" label="Retry" onPress={() => onRetry()} />
    </EmptyState>
  );
}
