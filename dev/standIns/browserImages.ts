import { chooseFile } from './browserFiles';
import type { ImageTools } from './images';

const bytesOf = async (blob: Blob) => new Uint8Array(await blob.arrayBuffer());

/** Encodes a picture at a given size. A canvas keeps no metadata. */
export async function encodeImage(
  source: CanvasImageSource,
  { width, height }: { width: number; height: number },
  type: 'image/jpeg' | 'image/png',
) {
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext('2d')?.drawImage(source, 0, 0, width, height);
  return bytesOf(await canvas.convertToBlob({ type, quality: 0.85 }));
}

export const browserImageTools: ImageTools = {
  async choose() {
    const file = await chooseFile('image/*');
    return file && bytesOf(file);
  },
  async toJpeg(bytes, maxEdge) {
    const image = await createImageBitmap(new Blob([bytes.slice()]));
    const scale = Math.min(1, maxEdge / Math.max(image.width, image.height));
    const scaled = (edge: number) => Math.max(1, Math.round(edge * scale));
    const size = { width: scaled(image.width), height: scaled(image.height) };
    return encodeImage(image, size, 'image/jpeg');
  },
};
