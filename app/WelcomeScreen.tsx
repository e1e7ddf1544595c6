import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import appIcon from '@/assets/images/icon.png';
import { GoalFields } from '@/components/coach/GoalFields';
import { SettingsSection } from '@/components/settings/SettingsSection';
import { LanguageRow } from '@/components/translation/LanguageRow';
import { AppText, Button, ScreenContainer, ScreenScrollView } from '@/components/ui';
import type { StackScreenProps } from '@/lib/navigation/routes';
import { updateSettings } from '@/stores/settingsStore';
import { radii, spacingScale } from '@/theme';

export function WelcomeScreen({ navigation }: StackScreenProps<'Welcome'>): ReactNode {
  return (
    <ScreenContainer>
      <ScreenScrollView>
        <View style={styles.introduction}>
          <Image source={appIcon} alt="" style={styles.icon} />
          <AppText role="heading" variant="display" color="primary">
            Clipband
          </AppText>
          <AppText color="textSecondary" align="center">
            Prepare for IELTS with real videos, one sentence at a time. No account needed.
          </AppText>
        </View>
        <SettingsSection title="Your goal (optional)">
          <LanguageRow />
          <GoalFields />
        </SettingsSection>
      </ScreenScrollView>
      <View style={styles.footer}>
        <Button
          role="link"
          variant="text"
          label="YouTube's terms and our privacy notice"
          onPress={() => navigation.navigate('Terms')}
        />
        <Button
          label="Agree and start"
          onPress={() => updateSettings({ hasAcceptedTerms: true })}
        />
      </View>
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  introduction: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacingScale.xs,
    paddingTop: spacingScale.lg,
    paddingHorizontal: spacingScale.md,
  },
  icon: { width: 64, height: 64, borderRadius: radii.card },
  footer: { paddingHorizontal: spacingScale.lg, paddingBottom: spacingScale.sm },
});
