import wasmUrl from "zxing-wasm/reader/zxing_reader.wasm";

// The library keeps its loaded module for as long as it is given the same overrides.
const overrides = { locateFile: () => wasmUrl };

/** Loads the reader that expo-camera uses on the web from our own server. Left alone, it would ask a CDN. */
export async function loadBarcodeReader(): Promise<void> {
  const { prepareZXingModule, purgeZXingModule } = await import("barcode-detector");
  try {
    await prepareZXingModule({ overrides, fireImmediately: true });
  } catch (error) {
    // Otherwise the failure is kept, and the next try fails without asking.
    purgeZXingModule();
    throw error;
  }
}
