import { CACHE_FOLDER } from '../services/files';

export const EXPORTS_FOLDER = `${CACHE_FOLDER}/exports`;

/** Holds every file exported from one inspection. The path is for `Files`. */
export function exportFolder(inspectionId: string): string {
  return `${EXPORTS_FOLDER}/${inspectionId}`;
}

/** Holds the list's CSV, which may name any inspection. */
export const LIST_FOLDER = `${CACHE_FOLDER}/list`;
