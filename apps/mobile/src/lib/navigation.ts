import { router } from "expo-router";

const tabPaths = ["/feed", "/catalog", "/products", "/orders", "/notifications", "/company"] as const;
export type TabPath = (typeof tabPaths)[number];

export function isTabPath(address: string): boolean {
  return tabPaths.some((path) => path === address.split("?")[0]);
}

/** Shows a tab where the user left it. `router.push` from a stacked page would mount a second set of tabs. */
export function goToTab(pathname: TabPath, params?: Record<string, string>): void {
  if (router.canDismiss()) {
    router.dismissTo({ pathname, params });
  } else {
    router.navigate({ pathname, params });
  }
}

/** Goes back, or to `fallback` when this page was the first one opened. */
export function goBack(fallback: TabPath = "/feed"): void {
  if (router.canGoBack()) {
    router.back();
  } else {
    router.replace(fallback);
  }
}
