const JPEG_QUALITY = 0.8;

export function paintJpeg(
  { width, height }: { width: number; height: number },
  paint: (context: OffscreenCanvasRenderingContext2D) => void,
): Promise<Blob> {
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error(`canvas of ${width} by ${height} pixels has no 2d context`);
  paint(context);
  return canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
}
