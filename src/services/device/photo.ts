import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { JPEG_QUALITY, storedSize } from './photo-size';

/** An upright JPEG of the stored size, in the cache. */
export async function shrinkPhoto(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  // A decoded photo takes about 50 MB, which the garbage collector does not see.
  const held: { release(): void }[] = [context];
  try {
    // Loading applies the EXIF orientation, so only the loaded image knows its long side.
    const upright = await context.renderAsync();
    held.push(upright);
    const shrunk = await context.resize(storedSize(upright)).renderAsync();
    held.push(shrunk);
    return (await shrunk.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
  } finally {
    for (const image of held) image.release();
  }
}
