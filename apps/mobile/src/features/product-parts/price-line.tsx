import { formatBasePrice, formatMoney, type Product } from "@larder/contract";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "@/components/ui/text";
import type { Font } from "@/src/lib/theme";

type Props = {
  product: Pick<Product, "priceCents" | "unit" | "packSize">;
  variant?: Font;
  /** Puts the price per kg or litre under the pack's price. */
  stacked?: boolean;
};

/** The price of one pack, then the price per kg or litre for goods that are weighed or measured. */
export function PriceLine({ product, variant = "leadBold", stacked }: Props): ReactElement {
  const perBase = formatBasePrice(product);
  return (
    <View style={stacked ? undefined : styles.line}>
      <Text variant={variant} style={styles.figures}>
        {formatMoney(product.priceCents)}
      </Text>
      {perBase ? (
        <Text variant="small" tone="second" style={styles.figures}>
          {perBase}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: 6 },
  figures: { fontVariant: ["tabular-nums"] },
});
