import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';

import { RADIUS } from '../../constants/layout';
import { LOGO_SHAPE } from '../../constants/logo';
import { createStylesHook, useColors } from '../../hooks/useTheme';
import { Icon, type IconName } from './Icon';

const EMBLEM_SIZE = 128;
const LOGO_SIZE = 112;

/** A round illustration: `icon`, or the mitten without one. */
export function Emblem({ icon }: { icon?: IconName }): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden style={useStyles().circle}>
      {icon ? (
        <Icon name={icon} size="xxl" />
      ) : (
        <Svg width={LOGO_SIZE} height={LOGO_SIZE} viewBox="0 0 100 100">
          <G transform={LOGO_SHAPE.transform}>
            <Path d={LOGO_SHAPE.handPath} fill={colors.selectedFill} />
            <Rect {...LOGO_SHAPE.cuff} fill={colors.logoCuff} />
          </G>
        </Svg>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  circle: {
    width: EMBLEM_SIZE,
    height: EMBLEM_SIZE,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    backgroundColor: colors.accentTint,
  },
}));
