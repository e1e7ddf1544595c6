import type { ReactNode } from 'react';

import { Badge, ListRow } from '@/components/ui';
import { countErrorTypes, ERROR_ADVICE, type ErrorType } from '@/lib/drills/errorTypes';

/** One tip per type of mistake, the most frequent first. */
export function ErrorTips({ errorTypes }: { errorTypes: readonly ErrorType[] }): ReactNode {
  return countErrorTypes(errorTypes).map(({ errorType, count }) => (
    <ListRow
      key={errorType}
      icon="lightbulb"
      tone="orange"
      title={ERROR_ADVICE[errorType].title}
      description={ERROR_ADVICE[errorType].tip}
    >
      {count > 1 && <Badge tone="orange" label={`×${count}`} />}
    </ListRow>
  ));
}
