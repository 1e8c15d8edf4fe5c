import type { ComponentProps, ReactElement } from "react";
import { BackRow } from "./back-row";
import { Page } from "./page";
import { QueryPlaceholder } from "./states";

/** A stacked page whose query has no data yet: the way back, over the spinner or the failure. */
export function WaitingPage(props: ComponentProps<typeof QueryPlaceholder>): ReactElement {
  return (
    <Page>
      <BackRow />
      <QueryPlaceholder {...props} />
    </Page>
  );
}
