/** Hears what the app stores in the browser's other tabs, so that one tab's cart does not overwrite another's. */
export function onStoredElsewhere(listener: (key: string, text: string) => void): void {
  window.addEventListener("storage", ({ key, newValue }) => key && listener(key, newValue ?? ""));
}
