import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { OrderScreen } from "@/src/features/orders";

export default function OrderRoute(): ReactElement {
  const { id, earlier } = useLocalSearchParams<{ id: string; earlier?: string }>();
  return <OrderScreen id={id} placedEarlier={Boolean(earlier)} />;
}
