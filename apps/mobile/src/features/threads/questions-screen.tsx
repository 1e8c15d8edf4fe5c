import { api } from "@larder/contract";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { BackRow } from "@/components/ui/back-row";
import { Card } from "@/components/ui/card";
import { PageHeading } from "@/components/ui/page-heading";
import { Empty } from "@/components/ui/states";
import { WaitingPage } from "@/components/ui/waiting-page";
import { useActing } from "@/src/features/session";
import { useApiQuery } from "@/src/lib/use-api";
import type { Place } from "./place";
import { PlaceThreads } from "./place-threads";
import { SubjectRow } from "./subject-row";

/** The private threads on a product: a customer's own, or every customer's for the supplier. */
export function QuestionsScreen({ productId }: { productId: string }): ReactElement {
  const asks = useActing().can("customer");
  const query = useApiQuery(api.getProduct, { params: { id: productId } });
  const product = query.data;
  const place: Place = { kind: "product", id: productId };

  if (!product) {
    return <WaitingPage what="the product" query={query} />;
  }
  return (
    <PlaceThreads
      place={place}
      supplierName={product.supplier.name}
      onRefresh={query.refetch}
      empty={
        <Empty
          icon="lock"
          title="No questions yet"
          message={
            asks
              ? "Ask about price, volume or delivery. No other customer sees it."
              : "What customers ask about this product comes here."
          }
        />
      }
    >
      <BackRow />
      <PageHeading title={asks ? "Ask the supplier" : "Questions"} />
      <Card padding={12}>
        <SubjectRow
          place={place}
          title={product.name}
          imageUrl={product.imageUrls[0]}
          detail={product.supplier.name}
          onPress={() => router.dismissTo(`/products/${productId}`)}
        />
      </Card>
    </PlaceThreads>
  );
}
