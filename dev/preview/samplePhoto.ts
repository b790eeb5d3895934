import { DEMO_PHOTO_SIZE } from '../demo/generateDemoDiary';
import { paintJpeg } from './canvas';

const SKIN_COLOR = '#D9A183';
const BACKDROP_COLORS = ['#41506B', '#6B5A48', '#4A6157'] as const;
const AFFECTED_COLORS = ['#F6EFE4', '#A3A6CC'] as const;

/** The back of a left hand, from the little finger to the thumb. */
const DIGITS = [
  { base: [190, 500], tip: [118, 268], width: 54 },
  { base: [240, 470], tip: [212, 165], width: 62 },
  { base: [305, 460], tip: [310, 125], width: 64 },
  { base: [366, 475], tip: [408, 175], width: 63 },
  { base: [362, 640], tip: [512, 440], width: 72 },
] as const;

/** Draws a hand with discolored fingers. The colors and fingers vary with `photoIndex`. */
export function drawSamplePhoto(photoIndex: number): Promise<Blob> {
  const { width, height } = DEMO_PHOTO_SIZE;
  const affectedColor = AFFECTED_COLORS[photoIndex % AFFECTED_COLORS.length] ?? SKIN_COLOR;
  const affectedIndexes = photoIndex % 3 === 1 ? [1, 2, 3] : [2, 3];

  return paintJpeg(DEMO_PHOTO_SIZE, (context) => {
    const backdrop = context.createLinearGradient(0, 0, width, height);
    backdrop.addColorStop(0, BACKDROP_COLORS[photoIndex % BACKDROP_COLORS.length] ?? SKIN_COLOR);
    backdrop.addColorStop(1, '#20242E');
    context.fillStyle = backdrop;
    context.fillRect(0, 0, width, height);

    context.fillStyle = SKIN_COLOR;
    context.beginPath();
    context.roundRect(156, 410, 246, 300, [40, 40, 110, 110]);
    context.rect(200, 660, 165, 140);
    context.fill();

    context.lineCap = 'round';
    DIGITS.forEach(({ base: [baseX, baseY], tip: [tipX, tipY], width: digitWidth }, index) => {
      const skin = context.createLinearGradient(baseX, baseY, tipX, tipY);
      skin.addColorStop(0.35, SKIN_COLOR);
      skin.addColorStop(0.5, affectedIndexes.includes(index) ? affectedColor : SKIN_COLOR);
      context.strokeStyle = skin;
      context.lineWidth = digitWidth;
      context.beginPath();
      context.moveTo(baseX, baseY);
      context.lineTo(tipX, tipY);
      context.stroke();

      const tilt = Math.atan2(tipX - baseX, baseY - tipY);
      context.fillStyle = '#EBCFC6';
      context.beginPath();
      context.ellipse(tipX, tipY, digitWidth * 0.28, digitWidth * 0.36, tilt, 0, 2 * Math.PI);
      context.fill();
    });
  });
}
