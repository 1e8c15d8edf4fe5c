import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { SupplierScreen } from "@/src/features/catalog";

export default function SupplierRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <SupplierScreen key={id} id={id} />;
}
