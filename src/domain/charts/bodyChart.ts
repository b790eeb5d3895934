import { type DigitGeometry, LEFT_LIMBS, LIMB_SIZE } from '../bodyGeometry';
import { type Distribution, getCount, getMaxCount } from '../insights/statistics';
import { capitalizeText, formatCount } from '../text';
import {
  type DigitZone,
  LIMB_GROUPS,
  type LimbGroup,
  listGroupZones,
  type Side,
  SIDES,
  type Zone,
} from '../zones';
import { formatZone } from '../zoneSummary';
import { createLabelShape } from './axes';
import type { Chart, Drawing, Point, Shape } from './shapes';

const LIMB_GAP = 20;
const LABEL_FONT_SIZE = 13;
const MIN_VISIBLE_OPACITY = 0.18;

export const BODY_DRAWING_SIZE = {
  width: 2 * LIMB_SIZE.width + LIMB_GAP,
  height: LIMB_SIZE.height + 1.7 * LABEL_FONT_SIZE,
};

type Transform = (point: Point) => Point;

function transformPath(path: string, transform: Transform): string {
  return path.replace(/(-?[\d.]+),(-?[\d.]+)/g, (_, x: string, y: string) => {
    const point = transform({ x: Number(x), y: Number(y) });
    return `${point.x.toFixed(1)},${point.y.toFixed(1)}`;
  });
}

/** The right limb is the mirror image of the left one. */
function createSideTransform(side: Side): Transform {
  return ({ x, y }) => ({ x: side === 'left' ? x : BODY_DRAWING_SIZE.width - x, y });
}

/** Maps from a digit's own coordinates, in which it points up from the origin. */
function createDigitTransform(geometry: DigitGeometry, side: Side): Transform {
  const radians = (geometry.angle * Math.PI) / 180;
  const [sine, cosine] = [Math.sin(radians), Math.cos(radians)];
  const applySide = createSideTransform(side);
  return ({ x, y }) =>
    applySide({ x: geometry.x + x * cosine - y * sine, y: geometry.y + x * sine + y * cosine });
}

/** Returns a shape that runs up from `baseY` to `tipY`, and bulges past `baseY` by `baseDepth`. */
function createCapsulePath(
  baseY: number,
  tipY: number,
  baseRadius: number,
  tipRadius: number,
  baseDepth: number,
): string {
  // A cubic curve reaches 3/4 of the way to control points that are level with each other.
  const shoulderY = tipY + tipRadius * 1.1;
  const tipControlY = shoulderY + ((tipY - shoulderY) * 4) / 3;
  const baseControlY = baseY + (baseDepth * 4) / 3;
  return (
    `M${-baseRadius},${baseY} L${-tipRadius},${shoulderY} ` +
    `C${-tipRadius},${tipControlY} ${tipRadius},${tipControlY} ${tipRadius},${shoulderY} ` +
    `L${baseRadius},${baseY} ` +
    `C${baseRadius},${baseControlY} ${-baseRadius},${baseControlY} ${-baseRadius},${baseY} Z`
  );
}

function createDigitShapes(geometry: DigitGeometry, side: Side, intensity: number): Shape[] {
  const { length, baseWidth, tipWidth } = geometry;
  const transform = createDigitTransform(geometry, side);
  const skin = createCapsulePath(0, -length, baseWidth / 2, tipWidth / 2, baseWidth * 0.4);
  const nailRadius = tipWidth * 0.29;
  const nailTipY = -length + tipWidth * 0.18;
  const nailBaseY = nailTipY + nailRadius * 1.7;
  const nail = createCapsulePath(nailBaseY, nailTipY, nailRadius, nailRadius, nailRadius * 0.7);

  const d = transformPath(skin, transform);
  const opacity = intensity > 0 ? MIN_VISIBLE_OPACITY + (1 - MIN_VISIBLE_OPACITY) * intensity : 0;
  return [
    { kind: 'path', d, fill: 'figureFill' },
    { kind: 'path', d, fill: 'chartMark', opacity },
    { kind: 'path', d: transformPath(nail, transform), fill: 'surface', opacity: 0.4 },
  ];
}

/** Draws the left and right hand or foot. `getIntensity` returns 0 to 1 for each digit. */
export function buildBodyDrawing(
  group: LimbGroup,
  getIntensity: (zone: DigitZone) => number,
): Drawing {
  const { outline, digits } = LEFT_LIMBS[group];
  const shapes = SIDES.flatMap((side): Shape[] => {
    const transform = createSideTransform(side);
    const label = {
      x: transform({ x: group === 'hands' ? 68 : 79, y: 0 }).x,
      text: capitalizeText(side),
    };
    return [
      { kind: 'path', d: transformPath(outline, transform), fill: 'figureFill' },
      ...digits.flatMap((geometry) =>
        createDigitShapes(geometry, side, getIntensity(`${side}_${geometry.digit}`)),
      ),
      createLabelShape(label, BODY_DRAWING_SIZE.height - LABEL_FONT_SIZE * 0.3, LABEL_FONT_SIZE),
    ];
  });
  return { ...BODY_DRAWING_SIZE, shapes };
}

/** A heat map of `group`. Hands and feet share one scale, so that they can be compared. */
export function buildBodyChart(group: LimbGroup, zones: Distribution<Zone>): Chart {
  const digitZones: Zone[] = LIMB_GROUPS.flatMap(listGroupZones);
  const maxCount = getMaxCount(zones.counts.filter(({ value }) => digitZones.includes(value)));
  const describeZone = (zone: Zone): string =>
    `${formatZone(zone)}: ${formatCount(getCount(zones, zone), 'attack')}`;
  const descriptions = listGroupZones(group)
    .filter((zone) => getCount(zones, zone) > 0)
    .map(describeZone);

  return {
    ...buildBodyDrawing(group, (zone) => getCount(zones, zone) / Math.max(1, maxCount)),
    summary: `Heat map of the ${group}. ${descriptions.join('. ') || 'No attacks'}.`,
    notes: [],
    targets: SIDES.flatMap((side) =>
      LEFT_LIMBS[group].digits.map((geometry) => ({
        ...createDigitTransform(geometry, side)({ x: 0, y: -geometry.length * 0.35 }),
        description: describeZone(`${side}_${geometry.digit}`),
      })),
    ),
    selectionAxis: 'xy',
  };
}
