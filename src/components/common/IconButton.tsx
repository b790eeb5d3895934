import type { ReactElement } from 'react';

import type { ColorName } from '../../constants/colors';
import { RADIUS } from '../../constants/layout';
import { createStylesHook } from '../../hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { TapTarget } from './TapTarget';

interface IconButtonProps {
  label: string;
  icon: IconName;
  onPress: () => void;
  color?: ColorName;
  isFilled?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  label,
  icon,
  onPress,
  color = 'textAccent',
  isFilled = false,
  isDisabled,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <TapTarget
      label={label}
      onPress={onPress}
      isDisabled={isDisabled}
      style={[styles.button, isFilled && styles.filled]}
    >
      <Icon name={icon} size="lg" color={color} />
    </TapTarget>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: { alignItems: 'center', borderRadius: RADIUS.control },
  filled: { backgroundColor: colors.surfaceRaised },
}));
