import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ExternalLink } from '@/components/shared/ExternalLink';
import { AppText } from '@/components/ui';
import { YOUTUBE_URL } from '@/constants/links';
import { spacingScale } from '@/theme';

/** The video host's terms ask for its name on lists, and for our own data to be told apart. */
export function HostAttribution(): ReactNode {
  return (
    <View style={styles.container}>
      <ExternalLink icon="youtube" label="Videos from YouTube" url={YOUTUBE_URL} />
      <AppText variant="caption" color="textMuted" align="center">
        Bands, pace and word lists are by Clipband.
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', padding: spacingScale.lg, paddingTop: spacingScale.sm },
});
