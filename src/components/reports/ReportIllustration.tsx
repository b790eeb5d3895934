import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { THEME_COLORS } from '../../constants/colors';
import { RADIUS } from '../../constants/layout';
import { createStylesHook } from '../../hooks/useTheme';

// Paper is white in both themes.
const PAPER_COLORS = THEME_COLORS.light;
const BAR_HEIGHTS = [12, 18, 15, 27, 34, 24];
const TILE_POSITIONS = [0, 29, 58, 87];
const TABLE_ROW_POSITIONS = [34, 46, 58, 70, 82, 94, 106];

function Paper({ width }: { width: number }): ReactElement {
  return (
    <Rect
      width={width}
      height={160}
      rx={6}
      fill={PAPER_COLORS.surface}
      stroke={PAPER_COLORS.figureFill}
    />
  );
}

/** A decorative sketch of the PDF's first pages. */
export function ReportIllustration(): ReactElement {
  return (
    <View aria-hidden style={useStyles().frame}>
      <Svg width={240} height={132} viewBox="0 0 240 132">
        <G transform="translate(118 22) rotate(7)">
          <Paper width={108} />
          <Rect x={12} y={16} width={84} height={8} rx={2} fill={PAPER_COLORS.figureFill} />
          {TABLE_ROW_POSITIONS.map((y) => (
            <Rect
              key={y}
              x={12}
              y={y}
              width={84}
              height={4}
              rx={2}
              fill={PAPER_COLORS.surfaceRaised}
            />
          ))}
        </G>
        <G transform="translate(22 22) rotate(-3)">
          <Paper width={136} />
          <G transform="translate(12 12)">
            <Rect width={64} height={7} rx={3} fill={PAPER_COLORS.textPrimary} />
            <Rect y={11} width={44} height={4} rx={2} fill={PAPER_COLORS.figureFill} />
            <Circle cx={105} cy={7} r={7} fill={PAPER_COLORS.selectedFill} />
            {TILE_POSITIONS.map((x) => (
              <G key={x} transform={`translate(${x} 23)`}>
                <Rect width={25} height={18} rx={3} fill={PAPER_COLORS.surfaceRaised} />
                <Rect x={4} y={5} width={11} height={5} rx={2} fill={PAPER_COLORS.textPrimary} />
              </G>
            ))}
            {BAR_HEIGHTS.map((height, index) => (
              <Rect
                key={height}
                x={index * 9}
                y={86 - height}
                width={6}
                height={height}
                rx={2}
                fill={PAPER_COLORS.selectedFill}
              />
            ))}
            <Path
              d="M62 62 L72 56 L82 68 L92 66 L102 78 L111 76"
              fill="none"
              stroke={PAPER_COLORS.temperature}
              strokeWidth={2.5}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          </G>
        </G>
      </Svg>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: {
    alignItems: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.control,
    backgroundColor: colors.surfaceRaised,
  },
}));
