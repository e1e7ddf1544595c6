import { type ReactNode, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { SpeakerButton } from '@/components/shared/SpeakerButton';
import { Badge, Button, ButtonRow } from '@/components/ui';
import { BOX_APPEARANCES } from '@/components/vocabulary/boxAppearances';
import { MeaningText } from '@/components/vocabulary/MeaningText';
import { SourceLine } from '@/components/vocabulary/SourceLine';
import { WordText } from '@/components/vocabulary/WordText';
import { playAnswerHaptic } from '@/lib/haptics';
import { spacingScale } from '@/theme';

import { CardFace } from './CardFace';
import type { QuestionProps } from './questionProps';

export function FlashcardQuestion({ word, onAnswer, onNext }: QuestionProps): ReactNode {
  const [flipCount, setFlipCount] = useState(0);
  const isBackVisible = flipCount % 2 === 1;
  const { meaning, meaningEn } = word;

  function flipCard(): void {
    setFlipCount(flipCount + 1);
    if (!isBackVisible) AccessibilityInfo.announceForAccessibility(meaning);
  }

  function markCard(isKnown: boolean): void {
    onAnswer(isKnown, () => {
      playAnswerHaptic(isKnown);
      onNext();
    });
  }

  const heading = (
    <>
      <Badge {...BOX_APPEARANCES[word.box]} />
      <WordText role="heading" word={word.word} />
      <SpeakerButton text={word.word} />
    </>
  );
  return (
    <>
      <View style={styles.card}>
        <CardFace side="back" isVisible={isBackVisible} onFlip={flipCard}>
          {heading}
          <View style={styles.meanings}>
            <MeaningText
              meaning={meaning}
              variant="section"
              longVariant="subtitle"
              color="primary"
            />
            {meaningEn !== null && meaningEn !== meaning && (
              <MeaningText meaning={meaningEn} color="textSecondary" />
            )}
          </View>
          <SourceLine word={word} align="center" />
        </CardFace>
        <CardFace side="front" isVisible={!isBackVisible} onFlip={flipCard}>
          {heading}
          <Button variant="text" icon="rotate" label="Tap to flip" onPress={flipCard} />
        </CardFace>
      </View>
      <ButtonRow>
        <Button
          variant="outline"
          label="Don't know"
          disabled={flipCount === 0}
          onPress={() => markCard(false)}
        />
        <Button label="Know" disabled={flipCount === 0} onPress={() => markCard(true)} />
      </ButtonRow>
    </>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, marginHorizontal: spacingScale.lg, marginBottom: spacingScale.sm },
  meanings: { alignSelf: 'stretch', gap: spacingScale.sm, paddingVertical: spacingScale.md },
});
