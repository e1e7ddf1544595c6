import type { PropsWithChildren, ReactNode } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';

import { createThemedStyles } from '@/theme';

interface Props extends PropsWithChildren {
  /** Set where a bar below the content, such as the tab bar, takes the bottom inset. */
  hasBottomBar?: boolean;
}

export function ScreenContainer({ hasBottomBar = false, children }: Props): ReactNode {
  const styles = useStyles();
  return (
    <SafeAreaView edges={hasBottomBar ? ['top', 'left', 'right'] : undefined} style={styles.screen}>
      {children}
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles((palette) => ({
  screen: { flex: 1, backgroundColor: palette.page },
}));
