export const COPY_SIZES = [480, 800] as const;
export type CopySize = (typeof COPY_SIZES)[number];

// All of these are relative to the data folder.

export function originalPath(inspectionId: string, photoId: string): string {
  return `photos/${inspectionId}/${photoId}.jpg`;
}

export function copyPath(inspectionId: string, photoId: string, size: CopySize): string {
  return `copies/${inspectionId}/${photoId}-${size}.jpg`;
}

export function photoPaths(inspectionId: string, photoId: string): string[] {
  const copies = COPY_SIZES.map((size) => copyPath(inspectionId, photoId, size));
  return [originalPath(inspectionId, photoId), ...copies];
}

export function photoFolders(inspectionId: string): [originals: string, copies: string] {
  return [`photos/${inspectionId}`, `copies/${inspectionId}`];
}

export function isPhotoPath(path: string): boolean {
  return /^(photos|copies)\/[\w-]+(\/[\w-]+\.jpg)?$/.test(path);
}
