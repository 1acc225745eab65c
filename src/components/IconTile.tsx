import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme, type ToneName } from '../theme';
import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: ToneName;
  size?: number;
}

export function IconTile({ icon, tone = 'brand', size = 38 }: IconTileProps): ReactElement {
  const { background, text } = useTheme().colors.tones[tone];
  return (
    <View style={[styles.tile, { width: size, height: size, borderRadius: size * 0.3, backgroundColor: background }]}>
      <Icon name={icon} size={Math.round(size * 0.52)} color={text} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
