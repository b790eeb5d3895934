/** The names of theme colors, so that each renderer applies its own theme. */
export type ShapeColor =
  | 'chartMark'
  | 'temperature'
  | 'textPrimary'
  | 'textSecondary'
  | 'surface'
  | 'border'
  | 'outline'
  | 'figureFill';

export interface Point {
  x: number;
  y: number;
}

/** The fields have the names of SVG attributes. An absent fill or stroke is `none`. */
export interface Paint {
  fill?: ShapeColor;
  stroke?: ShapeColor;
  strokeWidth?: number;
  strokeDasharray?: string;
  opacity?: number;
}

/** `kind` is an SVG element. The other fields are its attributes, and `text` is its content. */
export type Shape = Paint &
  (
    | { kind: 'rect'; x: number; y: number; width: number; height: number; rx: number }
    | { kind: 'line'; x1: number; y1: number; x2: number; y2: number }
    | { kind: 'path'; d: string }
    | { kind: 'circle'; cx: number; cy: number; r: number }
    | {
        kind: 'text';
        x: number;
        y: number;
        text: string;
        fontSize: number;
        textAnchor: 'start' | 'middle' | 'end';
      }
  );

/** Shapes in painting order, with the origin at the top left. */
export interface Drawing {
  width: number;
  height: number;
  shapes: Shape[];
}

/** A position that a tap can select. */
export interface ChartTarget extends Point {
  description: string;
}

export interface Chart extends Drawing {
  /** The accessible name of the drawing. */
  summary: string;
  /** Lines of the legend. They end with 1 line per medication mark, which has the user's text. */
  notes: string[];
  targets: ChartTarget[];
  /** `x` selects a column wherever it is tapped, and `xy` selects the nearest point. */
  selectionAxis: 'x' | 'xy';
}

export interface ChartSize {
  width: number;
  height: number;
  /** Of the axis labels. */
  fontSize: number;
}

/** Returns -1 when `chart` has no targets. */
export function findNearestTargetIndex(chart: Chart, point: Point): number {
  const distances = chart.targets.map(({ x, y }) =>
    Math.hypot(x - point.x, chart.selectionAxis === 'x' ? 0 : y - point.y),
  );
  return distances.indexOf(Math.min(...distances));
}
