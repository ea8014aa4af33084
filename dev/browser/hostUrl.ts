/** Where the printer and the stand-in NHTSA listen. The exported preview is served from there too. */
export function hostUrl(): string {
  return process.env.EXPO_PUBLIC_HOST_URL ?? location.origin;
}
