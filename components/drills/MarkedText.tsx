import { Fragment, type ReactNode } from 'react';
import { Text } from 'react-native';

import { AppText, type AppTextProps } from '@/components/ui';
import type { ScoredWord } from '@/lib/drills/scoreSpeech';
import { type ColorName, fontFamilies, usePalette } from '@/theme';

interface Props extends Omit<AppTextProps, 'children'> {
  words: ScoredWord[];
  matchColor: ColorName;
}

/** A sentence with its matched words in bold. */
export function MarkedText({ words, matchColor, ...textProps }: Props): ReactNode {
  const matchStyle = { fontFamily: fontFamilies.bold, color: usePalette()[matchColor] };
  return (
    <AppText {...textProps}>
      {words.map(({ prefix, word, suffix, isMatched }, index) => (
        <Fragment key={index}>
          {index === 0 ? prefix : ` ${prefix}`}
          {isMatched ? <Text style={matchStyle}>{word}</Text> : word}
          {suffix}
        </Fragment>
      ))}
    </AppText>
  );
}
