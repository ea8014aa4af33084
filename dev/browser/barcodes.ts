// UNBUILT
export function installBarcodeReader(): void {}
