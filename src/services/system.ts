export interface Hashes {
  /** Lower-case hex. */
  sha256(bytes: Uint8Array): Promise<string>;
  newId(): string;
}

export interface Clock {
  now(): Date;
}

export interface SystemSettings {
  /** Opens this app's page in the system settings, where permissions are. */
  open(): Promise<void>;
}
