import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { PostScreen } from "@/src/features/feed";

export default function PostRoute(): ReactElement {
  const { id, comment } = useLocalSearchParams<{ id: string; comment?: string }>();
  return <PostScreen key={id} id={id} commentId={comment} />;
}
