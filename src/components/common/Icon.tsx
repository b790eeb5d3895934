// The package's index would add every icon font to the bundle.
import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps, ReactElement } from 'react';

import type { ColorName } from '../../constants/colors';
import { ICON_SIZE } from '../../constants/layout';
import { useColors } from '../../hooks/useTheme';

export type IconName = ComponentProps<typeof Ionicons>['name'];

interface IconProps {
  name: IconName;
  size?: keyof typeof ICON_SIZE;
  color?: ColorName;
}

/** Decorative: the enclosing control carries the accessible name. */
export function Icon({ name, size = 'md', color = 'textAccent' }: IconProps): ReactElement {
  const colors = useColors();
  return <Ionicons aria-hidden name={name} size={ICON_SIZE[size]} color={colors[color]} />;
}
