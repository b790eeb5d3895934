import { THEME_COLORS } from '../../../constants/colors';
import type { Drawing, Shape } from '../../charts/shapes';
import { type Markup, markup } from './markup';

export const PDF_COLORS = THEME_COLORS.light;

function renderShape({ kind, fill, stroke, ...fields }: Shape): Markup {
  const { text, ...attributeValues } = { text: '', ...fields };
  const attributes = Object.entries<string | number>({
    ...attributeValues,
    fill: fill ? PDF_COLORS[fill] : 'none',
    stroke: stroke ? PDF_COLORS[stroke] : 'none',
  }).map(([name, value]) => markup` ${name.replace(/[A-Z]/g, '-$&').toLowerCase()}="${value}"`);
  return markup`<${kind}${attributes}>${text}</${kind}>`;
}

export function renderDrawing({ width, height, shapes }: Drawing, scale = 1): Markup {
  return markup`<svg width="${width * scale}" height="${height * scale}" viewBox="0 0 ${width} ${height}">${shapes.map(renderShape)}</svg>`;
}
