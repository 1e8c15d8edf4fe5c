import { Redirect } from "expo-router";
import type { ReactElement } from "react";

/** The hand-off page exists only in the browser. */
export function HandoffScreen(): ReactElement {
  return <Redirect href="/" />;
}
