import type { PriceListPreview, PriceListResult } from "@larder/contract";
import { useState, type ReactElement } from "react";
import { BackRow } from "@/components/ui/back-row";
import { Page } from "@/components/ui/page";
import { Empty } from "@/components/ui/states";
import { useActing } from "@/src/features/session";
import { FileStep } from "./file-step";
import { ResultStep } from "./result-step";
import { ReviewStep } from "./review-step";

/** Choose a file, review what it would do, import it. */
export function PriceListScreen(): ReactElement {
  const { can } = useActing();
  const [preview, setPreview] = useState<PriceListPreview>();
  const [result, setResult] = useState<PriceListResult>();

  function startOver(): void {
    setPreview(undefined);
    setResult(undefined);
  }

  if (!can("editProducts")) {
    return (
      <Page>
        <BackRow />
        <Empty
          icon="lock"
          title="Not for your role"
          message="Only a supplier's owners and admins can load a price list."
        />
      </Page>
    );
  }
  if (result) {
    return <ResultStep result={result} onStartOver={startOver} />;
  }
  return preview ? (
    <ReviewStep preview={preview} onPreview={setPreview} onImported={setResult} onStartOver={startOver} />
  ) : (
    <FileStep onRead={setPreview} />
  );
}
