import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { QuickReorderScreen } from "@/src/features/orders";

export default function ReorderRoute(): ReactElement {
  const { show } = useLocalSearchParams<{ show?: string }>();
  return <QuickReorderScreen favoritesFirst={show === "favorites"} />;
}
