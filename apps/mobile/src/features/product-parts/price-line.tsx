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
  const price = formatMoney(product.priceCents);
  // A pack of one kg or litre would show its price twice, so it says only "per kg".
  const perBase = formatBasePrice(product);
  const repeats = perBase?.startsWith(`${price}/`);
  return (
    <View style={stacked ? undefined : styles.line}>
      <Text variant={variant} style={styles.figures}>
        {price}
      </Text>
      {perBase ? (
        <Text variant="small" tone="second" style={styles.figures}>
          {repeats ? `per ${perBase.slice(price.length + 1)}` : perBase}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: 6 },
  figures: { fontVariant: ["tabular-nums"] },
});
