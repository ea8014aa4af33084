export interface TextRecognition {
  /** The text in a picture from the camera, read on the phone. The picture is then discarded. */
  read(uri: string): Promise<string>;
}
