import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { Text } from "@/components/ui/text";
import { colors, radii, space } from "@/src/lib/theme";
import type { ProductSearch } from "../use-product-search";
import type { SearchInput } from "../use-search-input";

type Props = { input: SearchInput; results: ProductSearch };

/** Says so when the rows are not simply the server's answer to what was typed. */
export function SearchNotice({ input, results: { source, rewrite, items } }: Props): ReactElement | null {
  if (source === "slow") {
    return (
      <Notice tone="grey" icon="clock" message="The connection is slow. These are products saved on this device." />
    );
  }
  if (source === "offline") {
    return items?.length ? (
      <Notice tone="grey" icon="download" message="Showing products saved on this device." />
    ) : null;
  }
  if (!rewrite?.correctedQuery || !input.text) {
    return null;
  }
  return (
    <View role="status" style={styles.box}>
      {rewrite.droppedWords.length > 0 ? (
        <Text variant="small" tone="second">
          {`Nothing has every word, so we left out “${rewrite.droppedWords.join(" ")}”.`}
        </Text>
      ) : null}
      <Text numberOfLines={3}>
        Showing results for <Text variant="bold">{rewrite.correctedQuery}</Text>
      </Text>
      <Button
        label={`Search instead for “${input.text}”`}
        variant="plain"
        size="sm"
        onPress={input.searchAsTyped}
        style={styles.back}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    gap: 2,
    paddingTop: space.md,
    paddingHorizontal: space.md,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.blueBorder,
    backgroundColor: colors.blueWash,
  },
  back: { alignSelf: "flex-start", maxWidth: "100%", marginTop: -space.sm, marginLeft: -1, paddingHorizontal: 0 },
});
