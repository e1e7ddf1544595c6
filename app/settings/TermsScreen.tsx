import type { ReactNode } from 'react';

import { SettingsSection } from '@/components/settings/SettingsSection';
import { ExternalLink } from '@/components/shared/ExternalLink';
import { AppText, ScreenContainer, ScreenHeader, ScreenScrollView } from '@/components/ui';
import { LEGAL_SECTIONS } from '@/constants/legalSections';
import type { StackScreenProps } from '@/lib/navigation/routes';

export function TermsScreen({ navigation }: StackScreenProps<'Terms'>): ReactNode {
  return (
    <ScreenContainer>
      <ScreenHeader title="Terms and privacy" onBack={navigation.goBack} />
      <ScreenScrollView>
        {LEGAL_SECTIONS.map(({ title, paragraphs, link }) => (
          <SettingsSection key={title} title={title}>
            {paragraphs.map((paragraph) => (
              <AppText key={paragraph} color="textSecondary">
                {paragraph}
              </AppText>
            ))}
            {link && <ExternalLink {...link} />}
          </SettingsSection>
        ))}
      </ScreenScrollView>
    </ScreenContainer>
  );
}
