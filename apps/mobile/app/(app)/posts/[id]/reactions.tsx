import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { ReactorsScreen } from "@/src/features/feed";

export default function ReactorsRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ReactorsScreen key={id} postId={id} />;
}
