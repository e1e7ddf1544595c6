import type { ReactNode } from 'react';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { StoredPlaylistRow } from '@/components/catalogue/StoredPlaylistRow';
import { StoredVideoRow } from '@/components/catalogue/StoredVideoRow';
import { AppText, Icon, type TouchableProps } from '@/components/ui';
import type { Favourite } from '@/lib/favourites/favourite';
import { removeFavourite } from '@/stores/favouritesStore';
import { createThemedStyles, spacingScale } from '@/theme';

export function FavouriteRow({ favourite }: { favourite: Favourite }): ReactNode {
  const styles = useStyles();
  const handleRemove = (): void => removeFavourite(favourite);
  const swipeAlternatives: TouchableProps = {
    accessibilityActions: [{ name: 'remove', label: 'Remove from favourites' }],
    onAccessibilityAction: handleRemove,
  };
  return (
    <Swipeable
      // A recycled row must not inherit the swipe offset of the removed one.
      key={favourite.id}
      onSwipeableOpen={handleRemove}
      childrenContainerStyle={styles.content}
      renderRightActions={() => (
        <View aria-hidden style={styles.action}>
          <Icon name="heart-crack" tone="red" />
          <AppText variant="captionStrong" style={styles.actionLabel}>
            Remove
          </AppText>
        </View>
      )}
    >
      {favourite.kind === 'video' ? (
        <StoredVideoRow videoId={favourite.refId} {...swipeAlternatives} />
      ) : (
        <StoredPlaylistRow playlistId={favourite.refId} {...swipeAlternatives} />
      )}
    </Swipeable>
  );
}

const useStyles = createThemedStyles((palette) => ({
  content: { backgroundColor: palette.page },
  action: {
    width: 120,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacingScale.xs,
    backgroundColor: palette.tones.red.background,
  },
  actionLabel: { color: palette.tones.red.foreground },
}));
