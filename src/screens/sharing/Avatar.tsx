import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import type { Member } from '../../domain/sharing/member';
import { radius, useTheme, type ToneName } from '../../theme';

const AVATAR_TONES: readonly ToneName[] = ['violet', 'orange', 'blue', 'pink', 'teal', 'amber'];

interface AvatarProps {
  /** `null` draws an open invitation. */
  name: string | null;
  /** The member's index in the list, which is the same on every device and selects the colour. */
  index: number;
  size?: number;
  borderColor?: string;
}

export function Avatar({ name, index, size = 40, borderColor }: AvatarProps): ReactElement {
  const { tones } = useTheme().colors;
  const { background, text: color } =
    tones[name === null ? 'later' : (AVATAR_TONES[index % AVATAR_TONES.length] ?? 'gray')];
  const frame = { width: size, height: size, backgroundColor: background, borderColor: borderColor ?? background };
  return (
    <View aria-hidden style={[styles.avatar, frame]}>
      {name === null ? (
        <Icon name="mail-outline" size={size * 0.5} color={color} />
      ) : (
        <Text
          variant="subheading"
          allowFontScaling={false}
          style={{ color, fontSize: size * 0.42, lineHeight: size * 0.6 }}
        >
          {[...name][0]?.toUpperCase()}
        </Text>
      )}
    </View>
  );
}

const MAX_STACKED_AVATARS = 4;

interface AvatarStackProps extends Pick<AvatarProps, 'borderColor'> {
  members: readonly Member[];
  size: number;
}

/** Overlapping avatars of the members who have joined. */
export function AvatarStack({ members, size, borderColor }: AvatarStackProps): ReactElement {
  const avatars = members.flatMap(({ id, profile }, index) => (profile ? { id, name: profile.name, index } : []));
  return (
    <View style={styles.stack}>
      {avatars.slice(0, MAX_STACKED_AVATARS).map(({ id, name, index }, stackIndex) => (
        <View key={id} style={stackIndex > 0 && { marginLeft: -size / 4 }}>
          <Avatar name={name} index={index} size={size} borderColor={borderColor} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderWidth: 2, borderRadius: radius.pill },
  stack: { flexDirection: 'row' },
});
