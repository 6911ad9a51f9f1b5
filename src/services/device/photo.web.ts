import { JPEG_QUALITY, storedSize } from './photo-size';

/** expo-image-manipulator's web build resamples in JavaScript, which freezes the page. A canvas does not. */
export async function shrinkPhoto(uri: string): Promise<string> {
  // Decoding applies the EXIF orientation.
  const upright = await createImageBitmap(await (await fetch(uri)).blob());
  const { width, height } = storedSize(upright);
  const canvas = new OffscreenCanvas(width, height);
  const brush = canvas.getContext('2d')!;
  // JPEG would turn a transparent ground black, and hide a sketch's black lines.
  brush.fillStyle = 'white';
  brush.fillRect(0, 0, width, height);
  brush.imageSmoothingQuality = 'high';
  brush.drawImage(upright, 0, 0, width, height);
  upright.close();
  return URL.createObjectURL(await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY }));
}
