import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/components/ui/icon";
import { Row } from "@/components/ui/row";
import { Picture } from "@/src/features/media";
import { colors, radii } from "@/src/lib/theme";
import type { Place } from "./place";

type Props = { place: Place; title: string; imageUrl?: string | null; detail?: string; onPress: () => void };

/** The post or product that a thread is about. */
export function SubjectRow({ place, title, imageUrl, detail, onPress }: Props): ReactElement {
  const isPost = place.kind === "post";
  return (
    <Row
      title={title || "Post without text"}
      detail={[isPost ? "Post" : "Product", detail].filter(Boolean).join(" · ")}
      onPress={onPress}
      leading={
        imageUrl ? (
          <Picture url={imageUrl} style={styles.picture} />
        ) : (
          <View style={styles.picture}>
            <Icon name={isPost ? "file-text" : "package"} tone="faint" />
          </View>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  picture: {
    width: 44,
    height: 44,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.sm,
    backgroundColor: colors.recessed,
  },
});
