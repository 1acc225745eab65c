import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps, ReactElement } from 'react';

import { useTheme } from '../theme';

export type IconName = ComponentProps<typeof Ionicons>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  /** Defaults to the text colour. */
  color?: string;
}

/** Decorative: the control around it carries the label. */
export function Icon({ name, size = 22, color }: IconProps): ReactElement {
  const { colors } = useTheme();
  return <Ionicons name={name} size={size} color={color ?? colors.text} aria-hidden />;
}
