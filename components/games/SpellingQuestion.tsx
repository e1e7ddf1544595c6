import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, ButtonRow, ScreenScrollView } from '@/components/ui';
import { MeaningText } from '@/components/vocabulary/MeaningText';
import { buildLetterTiles, isCorrectSpelling } from '@/lib/games/spelling';
import { spacingScale } from '@/theme';

import { announceAnswer } from './announceAnswer';
import { LetterSlots } from './LetterSlots';
import { LetterTiles } from './LetterTiles';
import { PromptCard } from './PromptCard';
import type { QuestionProps } from './questionProps';
import { SpellingFeedback } from './SpellingFeedback';

/** A question of the Complete game. The last tile submits the answer. */
export function SpellingQuestion({ word, isLast, onAnswer, onNext }: QuestionProps): ReactNode {
  const [tiles] = useState(() => buildLetterTiles(word.word, Math.random));
  const [usedIndexes, setUsedIndexes] = useState<number[]>([]);
  const [isAnswered, setIsAnswered] = useState(false);

  function getLetters(tileIndexes: readonly number[]): string[] {
    return tileIndexes.flatMap((index) => tiles[index] ?? []);
  }

  function submitSpelling(tileIndexes: number[]): void {
    const isCorrect = isCorrectSpelling(word.word, getLetters(tileIndexes));
    onAnswer(isCorrect, () => {
      setUsedIndexes(tileIndexes);
      setIsAnswered(true);
      announceAnswer(isCorrect, `The word is ${word.word}`);
    });
  }

  function appendTile(index: number): void {
    const tileIndexes = [...usedIndexes, index];
    if (tileIndexes.length === tiles.length) submitSpelling(tileIndexes);
    else setUsedIndexes(tileIndexes);
  }

  const letters = getLetters(usedIndexes);
  return (
    <>
      <ScreenScrollView>
        <PromptCard instruction="Build the word for" spokenWord={word.word}>
          <MeaningText
            role="heading"
            meaning={word.meaning}
            variant="section"
            longVariant="body"
            color="primary"
          />
        </PromptCard>
        <LetterSlots letters={letters} slotCount={tiles.length} />
        <View style={styles.input}>
          {isAnswered ? (
            <SpellingFeedback word={word.word} isCorrect={isCorrectSpelling(word.word, letters)} />
          ) : (
            <>
              <LetterTiles letters={tiles} usedIndexes={usedIndexes} onSelect={appendTile} />
              <Button
                variant="text"
                label="Show the word"
                style={styles.revealButton}
                onPress={() => submitSpelling(usedIndexes)}
              />
            </>
          )}
        </View>
      </ScreenScrollView>
      <ButtonRow>
        <Button
          variant="outline"
          icon="delete-left"
          label="Undo"
          disabled={isAnswered || usedIndexes.length === 0}
          onPress={() => setUsedIndexes(usedIndexes.slice(0, -1))}
        />
        <Button label={isLast ? 'See results' : 'Next'} disabled={!isAnswered} onPress={onNext} />
      </ButtonRow>
    </>
  );
}

const styles = StyleSheet.create({
  // Three rows of tiles fit, so the prompt does not move when the feedback replaces them.
  input: { justifyContent: 'center', minHeight: 208, gap: spacingScale.xs },
  revealButton: { alignSelf: 'center' },
});
