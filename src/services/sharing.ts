export interface Sharing {
  /** Opens the share sheet. It resolves on cancel too, so it proves nothing was sent. */
  share(file: { uri: string; name: string; mimeType: string }): Promise<void>;
}
