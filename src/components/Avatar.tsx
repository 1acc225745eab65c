import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, useTheme, type ToneName } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';

const AVATAR_TONES = ['pink', 'blue', 'amber', 'green', 'red', 'violet', 'teal'] as const;

interface AvatarProps {
  /** `null` draws an open invitation. */
  name: string | null;
  size?: number;
  /** Separates overlapping avatars. */
  borderColor?: string;
}

function getNameTone(name: string): ToneName {
  const checksum = [...name].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return AVATAR_TONES[checksum % AVATAR_TONES.length] ?? 'pink';
}

/** A person's initial on a colour that depends on `name` only. */
export function Avatar({ name, size = 38, borderColor }: AvatarProps): ReactElement {
  const { background, text: color } = useTheme().colors.tones[name === null ? 'later' : getNameTone(name)];
  const frame = { width: size, height: size, backgroundColor: background, borderColor: borderColor ?? background };
  return (
    <View aria-hidden style={[styles.avatar, frame]}>
      {name === null ? (
        <Icon name="mail-outline" size={size * 0.5} color={color} />
      ) : (
        <Text
          variant="subheading"
          maxFontSizeMultiplier={1}
          style={{ color, fontSize: size * 0.45, lineHeight: size * 0.6 }}
        >
          {[...name][0]?.toUpperCase()}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderWidth: 2, borderRadius: radius.pill },
});
