import { router } from "expo-router";

export type TabPath = "/feed" | "/catalog" | "/products" | "/orders" | "/notifications" | "/company";

/** Shows a tab where the user left it. `router.push` from a stacked page would mount a second set of tabs. */
export function goToTab(pathname: TabPath, params?: Record<string, string>): void {
  if (router.canDismiss()) {
    router.dismissAll();
  }
  router.navigate({ pathname, params });
}

/** Goes back, or to `fallback` when this page was the first one opened. */
export function goBack(fallback: TabPath = "/feed"): void {
  if (router.canGoBack()) {
    router.back();
  } else {
    router.replace(fallback);
  }
}
