import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { QuestionsScreen } from "@/src/features/threads";

export default function QuestionsRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <QuestionsScreen key={id} productId={id} />;
}
