import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';
import Svg, { Circle, Line, Path, Rect, Text } from 'react-native-svg';

import type { ThemeColors } from '../../constants/colors';
import type { Drawing, Shape } from '../../domain/charts/shapes';
import { useColors } from '../../hooks/useTheme';

// SVG text does not inherit the font of React Native's Text.
const FONT_FAMILY = Platform.select({ ios: 'System', default: 'sans-serif' });

function renderShape(shape: Shape, key: number, colors: ThemeColors): ReactElement {
  const paint = {
    fill: shape.fill ? colors[shape.fill] : 'none',
    stroke: shape.stroke ? colors[shape.stroke] : 'none',
  };
  switch (shape.kind) {
    case 'rect': {
      const { kind, ...attributes } = shape;
      return <Rect key={key} {...attributes} {...paint} />;
    }
    case 'line': {
      const { kind, ...attributes } = shape;
      return <Line key={key} {...attributes} {...paint} />;
    }
    case 'path': {
      const { kind, ...attributes } = shape;
      return <Path key={key} strokeLinejoin="round" {...attributes} {...paint} />;
    }
    case 'circle': {
      const { kind, ...attributes } = shape;
      return <Circle key={key} {...attributes} {...paint} />;
    }
    case 'text': {
      const { kind, text, ...attributes } = shape;
      return (
        <Text key={key} fontFamily={FONT_FAMILY} {...attributes} {...paint}>
          {text}
        </Text>
      );
    }
  }
}

/** Scales `drawing` to the available width. Decorative: its parent carries the accessible name. */
export function DrawingView({ drawing }: { drawing: Drawing }): ReactElement {
  const colors = useColors();
  const { width, height, shapes } = drawing;
  return (
    <View aria-hidden style={{ width: '100%', aspectRatio: width / height, pointerEvents: 'none' }}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
        {shapes.map((shape, index) => renderShape(shape, index, colors))}
      </Svg>
    </View>
  );
}
