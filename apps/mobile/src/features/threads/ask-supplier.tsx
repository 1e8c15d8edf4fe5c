import { api, type Product } from "@larder/contract";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Row } from "@/components/ui/row";
import { Text } from "@/components/ui/text";
import { useActing } from "@/src/features/session";
import { formatAgo } from "@/src/lib/dates";
import { useApiPages } from "@/src/lib/use-api";
import { lastWordOf } from "./thread-changes";
import { isEmptied } from "./thread-rows";

const THREADS_SHOWN = 3;

/** Product Detail's card of private threads: the latest few, and the way to ask. A supplier sees it once there are any. */
export function AskSupplier({ product }: { product: Pick<Product, "id" | "supplier"> }): ReactElement | null {
  const asks = useActing().can("customer");
  const all = useApiPages(api.listQuestions, { params: { id: product.id } }).data?.pages[0]?.items ?? [];
  const threads = all.filter((thread) => !isEmptied(thread)).slice(0, THREADS_SHOWN);
  if (!asks && threads.length === 0) {
    return null;
  }
  return (
    <Card title={asks ? "Your questions" : "Questions"} padding={20} gap={8}>
      {threads.length === 0 ? (
        <Text tone="second">{`Only your company and ${product.supplier.name} see what you ask here.`}</Text>
      ) : null}
      {threads.map((thread) => {
        const last = lastWordOf(thread);
        const said = last === thread ? "No answer yet" : `${last.author?.displayName}: ${last.text}`;
        return (
          <Row
            key={thread.id}
            icon="lock"
            title={thread.deleted ? "Comment removed" : thread.text}
            detail={`${formatAgo(last.createdAt)} · ${said}`}
            onPress={() => router.push(`/threads/${thread.id}`)}
          />
        );
      })}
      <Button
        label={asks ? "Ask the supplier" : "See all questions"}
        icon="message-circle"
        variant="wash"
        onPress={() => router.push(`/products/${product.id}/questions`)}
      />
    </Card>
  );
}
