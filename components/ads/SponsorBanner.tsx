import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { openExternalUrl } from '@/components/shared/openExternalUrl';
import { AppText, Touchable } from '@/components/ui';
import { useSponsorBanner } from '@/hooks/ads/useSponsorBanner';
import { maxFontScales, radii, spacingScale } from '@/theme';

/** The real `AdBanner`: a sponsor from our own server, or our offer when there is none. */
export function SponsorBanner(): ReactNode {
  const banner = useSponsorBanner();
  const text = (
    <AppText
      variant="caption"
      numberOfLines={2}
      maxFontSizeMultiplier={maxFontScales.compact}
      style={styles.text}
    >
      {banner?.text ?? 'Study without banners for one payment'}
    </AppText>
  );
  if (!banner) return text;
  return (
    <Touchable role="link" style={styles.link} onPress={() => openExternalUrl(banner.linkUrl)}>
      {banner.imageUrl !== null && <Image source={banner.imageUrl} alt="" style={styles.image} />}
      {text}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { flexDirection: 'row', alignItems: 'center', gap: spacingScale.sm },
  image: { width: 36, height: 36, borderRadius: radii.small },
  text: { flexShrink: 1 },
});
