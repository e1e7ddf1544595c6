import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { answerConfirmation, useConfirmationStore } from '@/stores/confirmationStore';
import { spacingScale } from '@/theme';

import { AppText } from './AppText';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { SectionTitle } from './SectionTitle';

export function ConfirmationHost(): ReactNode {
  const { request, topOffset } = useConfirmationStore();
  if (!request) return null;
  return (
    <View style={[StyleSheet.absoluteFill, { top: topOffset }]}>
      <BottomSheet label={request.title} onClose={() => answerConfirmation(false)}>
        <ScrollView>
          <SectionTitle title={request.title} />
          <AppText color="textSecondary" style={styles.message}>
            {request.message}
          </AppText>
        </ScrollView>
        <ButtonRow>
          <Button variant="outline" label="Cancel" onPress={() => answerConfirmation(false)} />
          <Button
            variant="danger"
            label={request.confirmLabel}
            onPress={() => answerConfirmation(true)}
          />
        </ButtonRow>
      </BottomSheet>
    </View>
  );
}

const styles = StyleSheet.create({
  message: { paddingHorizontal: spacingScale.lg, paddingBottom: spacingScale.lg },
});
