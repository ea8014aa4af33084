export const SIZE_LIMITS = {
  noteCharacters: 10_000,
  labelCharacters: 200,
  unitCharacters: 20,
  questionCharacters: 500,
  questions: 50,
  templateItems: 2_000,
  inspectionPhotos: 1_000,
  importedPhotoBytes: 50_000_000,
} as const;
