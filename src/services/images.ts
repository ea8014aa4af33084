export interface Picture {
  uri: string;
  width: number;
  height: number;
}

/** The part of a mounted camera view that takes the picture. */
export interface Shutter {
  takePictureAsync(options: { quality: number; imageType?: 'jpg' }): Promise<Picture>;
}

export interface Images {
  capture(shutter: Shutter): Promise<Picture>;
  /** Writes an upright JPEG on white with no metadata, scaled down to `longEdge` if it is larger. */
  encode(uri: string, options: { quality: number; longEdge?: number }): Promise<Picture>;
}

export interface PickedPhoto {
  uri: string;
  bytes: number;
}

export interface PhotoLibrary {
  /** Empty when the user cancels. */
  pick(options?: { single: boolean }): Promise<PickedPhoto[]>;
  /** What was picked while Android had the app closed. Empty after a kill, which saves nothing. */
  recoverPicked(): Promise<PickedPhoto[]>;
  /** Deletes the picker's full-size copy, location and all. The user's own picture stays. */
  release(photo: PickedPhoto): Promise<void>;
}
