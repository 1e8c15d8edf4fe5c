import { formatMoney, limits, lineTotal, packLabel, type CompanyBrief } from "@larder/contract";
import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Stepper } from "@/components/ui/stepper";
import { Text } from "@/components/ui/text";
import { colors, space } from "@/src/lib/theme";
import type { CartLine } from "../cart-rules";
import { setQuantity } from "../cart-store";
import { OfferChange } from "./offer-change";

type Props = {
  supplier: CompanyBrief;
  line: CartLine;
  first: boolean;
  disabled: boolean;
  onValidChange: (productId: string, valid: boolean) => void;
};

export const CartLineRow = memo(function CartLineRow(props: Props): ReactElement {
  const { supplier, line, first, disabled, onValidChange } = props;
  const { productId, name, quantity, previous } = line;
  return (
    <View testID="cart-line" style={[styles.line, !first && styles.ruled]}>
      <View style={styles.words}>
        <Text variant="bold">{name}</Text>
        <Text variant="small" tone="second">{`${formatMoney(line.unitPriceCents)} · ${packLabel(line)}`}</Text>
        {previous ? <OfferChange previous={previous} current={line} /> : null}
      </View>
      <View style={styles.amount}>
        <Stepper
          label={name}
          value={quantity}
          max={limits.quantity}
          disabled={disabled}
          onChange={(next) => setQuantity(supplier, productId, next)}
          onRemove={() => setQuantity(supplier, productId, 0)}
          onValidChange={(valid) => onValidChange(productId, valid)}
        />
        <Text variant="bold">{formatMoney(lineTotal(line))}</Text>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  line: { flexDirection: "row", gap: space.md, marginHorizontal: space.lg, paddingVertical: 14 },
  ruled: { borderTopWidth: 1, borderTopColor: colors.line },
  words: { flex: 1, gap: 2 },
  amount: { alignItems: "center", gap: space.xs },
});
