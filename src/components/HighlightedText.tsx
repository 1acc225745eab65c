import type { ReactElement } from 'react';
import { Text as NativeText } from 'react-native';

import { splitByMatches } from '../domain/search';
import { useTheme } from '../theme';
import { Text, type TextProps } from './Text';

interface HighlightedTextProps extends TextProps {
  text: string;
  /** From `parseSearchTerms`. */
  terms?: readonly string[];
}

export function HighlightedText({ text, terms, ...textProps }: HighlightedTextProps): ReactElement {
  const tone = useTheme().colors.tones.warning;
  if (!terms?.length) return <Text {...textProps}>{text}</Text>;
  const matchStyle = { backgroundColor: tone.background, color: tone.text, fontWeight: '700' } as const;
  return (
    <Text {...textProps}>
      {splitByMatches(text, terms).map((segment, index) => (
        <NativeText key={index} style={segment.isMatch && matchStyle}>
          {segment.text}
        </NativeText>
      ))}
    </Text>
  );
}
