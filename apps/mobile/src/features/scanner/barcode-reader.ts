/** Phones read barcodes with the system's own reader, which needs no loading. */
export function loadBarcodeReader(): Promise<void> {
  return Promise.resolve();
}
