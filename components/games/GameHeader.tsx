import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, ScreenHeader } from '@/components/ui';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { GameKind } from '@/lib/games/gameKinds';
import { spacingScale } from '@/theme';

import { GAME_APPEARANCES } from './gameAppearances';

interface Props {
  kind: GameKind;
  status?: string;
}

/** Closing needs no confirmation, because every answer is already saved. */
export function GameHeader({ kind, status }: Props): ReactNode {
  const navigation = useAppNavigation();
  return (
    <ScreenHeader title={GAME_APPEARANCES[kind].title} onClose={navigation.goBack}>
      {status !== undefined && (
        <AppText variant="caption" color="textMuted" style={styles.status}>
          {status}
        </AppText>
      )}
    </ScreenHeader>
  );
}

const styles = StyleSheet.create({
  status: { paddingRight: spacingScale.md, fontVariant: ['tabular-nums'] },
});
