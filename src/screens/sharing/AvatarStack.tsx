import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '../../components/Avatar';
import type { Member } from '../../domain/sharing/member';

const MAX_STACKED_AVATARS = 4;

interface AvatarStackProps {
  members: readonly Member[];
  size: number;
  borderColor?: string;
}

/** Overlapping avatars of the members who have joined. */
export function AvatarStack({ members, size, borderColor }: AvatarStackProps): ReactElement {
  const avatars = members.flatMap(({ id, profile }) => (profile ? { id, name: profile.name } : []));
  return (
    <View style={styles.stack}>
      {avatars.slice(0, MAX_STACKED_AVATARS).map(({ id, name }, index) => (
        <View key={id} style={index > 0 && { marginLeft: -size / 4 }}>
          <Avatar name={name} size={size} borderColor={borderColor} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { flexDirection: 'row' },
});
