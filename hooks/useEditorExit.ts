import { usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';

import { requestConfirmation } from '@/stores/confirmationStore';

import { useAppNavigation } from './useAppNavigation';

/** Leaves an editor screen once it is finished, and asks before leaving it with unsaved changes. */
export function useEditorExit({
  hasChanges,
  isFinished,
}: {
  hasChanges: boolean;
  isFinished: boolean;
}): void {
  const navigation = useAppNavigation();

  usePreventRemove(hasChanges && !isFinished, ({ data }) =>
    requestConfirmation({
      title: 'Discard your changes?',
      message: "What you typed hasn't been saved.",
      confirmLabel: 'Discard',
      onConfirm: () => navigation.dispatch(data.action),
    }),
  );

  useEffect(() => {
    if (isFinished) navigation.goBack();
  }, [isFinished, navigation]);
}
