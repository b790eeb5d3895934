/** The mitten, in a 100 by 100 view box. assets/mitten.svg holds the same shapes. */
export const LOGO_SHAPE = {
  transform: 'rotate(10 50 50)',
  handPath:
    'M36 68 L36 62 C30 58 24 50 21 44 C18.5 38.5 25.5 34 29.5 38.5 L35 45 L35 32 C35 10 73 10 73 32 L73 56 C73 61 71 65 69 68 Z',
  cuff: { x: 35, y: 71, width: 35, height: 14, rx: 5 },
} as const;
