const core = jest.requireMock('expo-modules-core');
const fakes = new Map<string, object>();

for (const finder of ['requireNativeModule', 'requireOptionalNativeModule']) {
  const fromPreset = core[finder];
  core[finder] = (name: string) => fakes.get(name) ?? fromPreset(name);
}

/** Stands in for a library's Swift or Kotlin. Call it before the library is imported. */
export function fakeNativeHalf<Fake extends object>(name: string, fake: Fake): Fake {
  fakes.set(name, fake);
  return fake;
}

/** The same for a library's native view. */
export function fakeNativeView(name: string, view: unknown): void {
  const fromPreset = core.requireNativeViewManager;
  core.requireNativeViewManager = (...asked: string[]) =>
    asked[0] === name ? view : fromPreset(...asked);
}

export function nativeError(code: string, message = code) {
  return Object.assign(new Error(message), { code });
}
