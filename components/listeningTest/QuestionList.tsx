import { type ReactNode, useRef } from 'react';
import { Keyboard, View } from 'react-native';

import { BlankInput, type BlankInputHandle } from '@/components/drills/BlankInput';
import { BlankSentence } from '@/components/drills/BlankSentence';
import { Badge } from '@/components/ui';
import { formatExcerpt, type TestDraft } from '@/lib/listeningTest/listeningTest';
import { createThemedStyles, spacingScale } from '@/theme';

interface Props {
  draft: TestDraft;
  onAnswer: (questionIndex: number, answer: string) => void;
}

export function QuestionList({ draft: { questions, answers }, onAnswer }: Props): ReactNode {
  const styles = useStyles();
  const inputsRef = useRef<(BlankInputHandle | null)[]>([]);
  return questions.map(({ line, blank }, index) => {
    const isLast = index === questions.length - 1;
    return (
      <View key={index} style={styles.question}>
        <View style={styles.number}>
          <Badge tone="blue" label={String(index + 1)} />
        </View>
        <View style={styles.sentence}>
          <BlankSentence
            text={formatExcerpt(line.text)}
            blanks={[blank]}
            renderBlank={() => (
              <BlankInput
                ref={(input) => {
                  inputsRef.current[index] = input;
                }}
                label={`Answer ${index + 1} of ${questions.length}`}
                value={answers[index] ?? ''}
                returnKeyType={isLast ? 'done' : 'next'}
                onChangeText={(answer) => onAnswer(index, answer)}
                onSubmitEditing={() =>
                  isLast ? Keyboard.dismiss() : inputsRef.current[index + 1]?.focus()
                }
              />
            )}
          />
        </View>
      </View>
    );
  });
}

const useStyles = createThemedStyles((palette) => ({
  question: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacingScale.sm,
    paddingTop: spacingScale.sm,
    borderTopWidth: 1,
    borderTopColor: palette.border,
  },
  number: { minWidth: spacingScale.xxl, alignItems: 'flex-start' },
  sentence: { flex: 1 },
}));
