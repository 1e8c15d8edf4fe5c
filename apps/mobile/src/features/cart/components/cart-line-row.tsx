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
      <Text variant="bold">{name}</Text>
      {previous ? <OfferChange previous={previous} current={line} /> : null}
      <View style={styles.amount}>
        <View style={styles.figures}>
          <Text variant="small" tone="second">{`${formatMoney(line.unitPriceCents)} · ${packLabel(line)}`}</Text>
          <Text variant="leadBold">{formatMoney(lineTotal(line))}</Text>
        </View>
        <Stepper
          label={name}
          value={quantity}
          max={limits.quantity}
          disabled={disabled}
          onChange={(next) => setQuantity(supplier, productId, next)}
          onRemove={() => setQuantity(supplier, productId, 0)}
          onValidChange={(valid) => onValidChange(productId, valid)}
        />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  line: { gap: 2, marginHorizontal: space.lg, paddingVertical: 14 },
  ruled: { borderTopWidth: 1, borderTopColor: colors.line },
  figures: { flex: 1, gap: 2, paddingTop: 2 },
  amount: { flexDirection: "row", gap: space.md },
});
