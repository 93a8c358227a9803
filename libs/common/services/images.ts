export type ImageSource = 'gallery' | 'camera';

export type ImagePick =
  | { status: 'picked'; uri: string }
  | { status: 'cancelled' | 'denied' | 'failed' };

export interface Images {
  pick(source: ImageSource): Promise<ImagePick>;
  /**
   * Re-encodes an image as a JPEG without its metadata, scaled down to fit
   * `maxEdge` and never enlarged. Resolves to a path in the cache folder.
   */
  shrink(uri: string, maxEdge: number): Promise<string>;
  /**
   * Removes an image in a temporary folder, such as the picker's copy with its
   * location data. Any other file, and a missing one, is left alone.
   */
  discard(uri: string): Promise<void>;
}
