let lastPage: string | undefined;

/** Keeps a link's page for after sign-in. The router may not know its address until that page has rendered. */
export function noteSystemLink(link: string): void {
  const path = link.replace(/^larder:\/*/, "/");
  lastPage = /^\/\w/.test(path) ? path : undefined;
}

/** The page that the phone last asked the app to open. */
export function lastSystemLink(): string | undefined {
  return lastPage;
}
