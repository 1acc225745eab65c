import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/Text';
import { radius, useTheme } from '../../theme';

const AVATAR_TONES = ['pink', 'blue', 'amber', 'green', 'red', 'violet', 'teal'] as const;

/** The person's initial on a colour that depends on `name` only. */
export function Avatar({ name, size = 38 }: { name: string; size?: number }): ReactElement {
  const characters = [...name];
  const checksum = characters.reduce((sum, character) => sum + character.charCodeAt(0), 0);
  const { background, text: color } = useTheme().colors.tones[AVATAR_TONES[checksum % AVATAR_TONES.length] ?? 'pink'];
  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size, backgroundColor: background }]}>
      <Text
        variant="subheading"
        maxFontSizeMultiplier={1}
        style={{ color, fontSize: size * 0.45, lineHeight: size * 0.6 }}
      >
        {characters[0]?.toUpperCase()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
