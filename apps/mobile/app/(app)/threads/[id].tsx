import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { ThreadScreen } from "@/src/features/threads";

export default function ThreadRoute(): ReactElement {
  const { id, comment } = useLocalSearchParams<{ id: string; comment?: string }>();
  return <ThreadScreen key={id} id={id} commentId={comment} />;
}
