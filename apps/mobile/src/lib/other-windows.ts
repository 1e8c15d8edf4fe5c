/** A phone runs one copy of the app, so nobody else writes to its storage. */
export function onStoredElsewhere(_listener: (key: string, text: string) => void): void {}
