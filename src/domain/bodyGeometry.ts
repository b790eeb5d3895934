import type { Digit, LimbGroup } from './zones';

/** The box that contains one hand or foot. */
export const LIMB_SIZE = { width: 150, height: 176 };

export interface DigitGeometry {
  digit: Digit;
  /** The center of the digit's base. */
  x: number;
  y: number;
  /** Degrees clockwise from pointing up. */
  angle: number;
  length: number;
  baseWidth: number;
  tipWidth: number;
}

export interface LimbGeometry {
  /** The SVG path of the limb without its digits. Every coordinate is an absolute "x,y" pair. */
  outline: string;
  digits: readonly DigitGeometry[];
}

/** The left hand and foot, backs up, with the thumb or big toe on the right. */
export const LEFT_LIMBS: Record<LimbGroup, LimbGeometry> = {
  hands: {
    outline:
      'M22.5,89.5 L39,84 Q41,83 40.6,76 L59.5,73.5 Q60.6,77 61,70 L81,70 Q81.3,78 82.6,74 L102,77 ' +
      'C100.5,88 99.5,100 101.5,107 Q103,112 106,109 L122,124 C112,137 100,146 94,157 ' +
      'Q92,162 92.5,171 Q68,180 44,171 Q44.5,160 41,153 C30,133 28,110 22.5,89.5 Z',
    digits: [
      { digit: 'thumb', x: 113.5, y: 117, angle: 40, length: 42, baseWidth: 22, tipWidth: 18.5 },
      {
        digit: 'index_finger',
        x: 92.3,
        y: 76,
        angle: 8,
        length: 63,
        baseWidth: 19.6,
        tipWidth: 16,
      },
      { digit: 'middle_finger', x: 71, y: 72, angle: 0, length: 70, baseWidth: 20, tipWidth: 16.5 },
      { digit: 'ring_finger', x: 50, y: 76, angle: -7, length: 65, baseWidth: 19, tipWidth: 15.5 },
      {
        digit: 'little_finger',
        x: 30.7,
        y: 87,
        angle: -17,
        length: 52,
        baseWidth: 17,
        tipWidth: 14,
      },
    ],
  },
  feet: {
    outline:
      'M31,54 C44,42 62,33 82,33 L110,35 C109,44 114,52 114,64 C114,82 102,96 100,116 ' +
      'C99,128 102,138 102,150 C102,166 93,175 80,175 C66,175 58,165 56,150 ' +
      'C53,126 40,104 34,84 C31,74 31,64 31,54 Z',
    digits: [
      { digit: 'big_toe', x: 98, y: 36, angle: 3, length: 34, baseWidth: 24, tipWidth: 26 },
      { digit: 'second_toe', x: 76.5, y: 35, angle: -3, length: 31, baseWidth: 13, tipWidth: 14 },
      { digit: 'third_toe', x: 62.5, y: 39, angle: -5, length: 28, baseWidth: 12.5, tipWidth: 13 },
      { digit: 'fourth_toe', x: 49.3, y: 46, angle: -6, length: 25, baseWidth: 12, tipWidth: 12.5 },
      { digit: 'little_toe', x: 37, y: 55, angle: -6, length: 21, baseWidth: 12, tipWidth: 12 },
    ],
  },
};
