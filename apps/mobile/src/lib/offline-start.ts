/** A phone app has its own files with it. */
export function prepareOfflineStart(): void {}
