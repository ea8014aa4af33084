// UNBUILT
export type TextRecognition = object;
