/** Sharp on a tile of 160 dp at three pixels to the dp. */
const LONG_SIDE_PX = 480;
/** A small file can unpack to gigabytes. The largest phone cameras stay under this. */
const MOST_PIXELS = 64_000_000;

/** Upright and never enlarged. */
export async function thumbnailOf(path: string): Promise<Buffer> {
  // Loaded at first use, because libvips costs memory that an idle server has no need of.
  const { default: sharp } = await import('sharp');
  sharp.cache(false);
  return sharp(path, { limitInputPixels: MOST_PIXELS })
    .autoOrient()
    .resize(LONG_SIDE_PX, LONG_SIDE_PX, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 75 })
    .toBuffer();
}
