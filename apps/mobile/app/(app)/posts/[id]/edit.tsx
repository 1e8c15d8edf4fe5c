import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { EditPostScreen } from "@/src/features/post-editor";

export default function EditPostRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EditPostScreen key={id} id={id} />;
}
