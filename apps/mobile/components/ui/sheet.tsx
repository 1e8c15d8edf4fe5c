import { useState, type ReactElement, type ReactNode } from "react";
import { KeyboardAvoidingView, Modal, Platform, Pressable, StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, radii, sizes, space } from "@/src/lib/theme";
import { IconButton } from "./icon-button";
import { CoverContext } from "./modal-cover";
import { Page } from "./page";
import { Text } from "./text";

type Props = {
  visible: boolean;
  onClose: () => void;
  title: string;
  subtitle?: string;
  children: ReactNode;
  /** Stays under the scrolling body. */
  footer?: ReactNode;
  /** Pass false when the body is a list that scrolls by itself. */
  scroll?: boolean;
};

const isWeb = Platform.OS === "web";
const isIos = Platform.OS === "ios";
/** How far under the status bar an iOS page sheet starts. */
const PAGE_SHEET_GAP = 10;

/** The platform's page sheet, with 20 between its children. Render a sheet or dialog that it opens inside it. */
export function Sheet({ visible, onClose, title, subtitle, children, footer, scroll = true }: Props): ReactElement {
  const [covered, setCovered] = useState(false);
  const insets = useSafeAreaInsets();
  const floats = useWindowDimensions().width > sizes.column && isWeb;
  return (
    <Modal
      visible={visible}
      aria-label={title}
      aria-hidden={isWeb && covered}
      onRequestClose={onClose}
      transparent={isWeb}
      animationType={isWeb ? "none" : "slide"}
      presentationStyle={isWeb ? undefined : "pageSheet"}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={isIos ? insets.top + PAGE_SHEET_GAP : 0}
        style={[styles.stage, floats && styles.stageWide]}
      >
        {isWeb ? <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.scrim} /> : null}
        <View
          style={[
            styles.sheet,
            { paddingTop: isIos ? 0 : insets.top, paddingBottom: insets.bottom },
            isWeb && styles.sheetWeb,
            floats && styles.sheetFloating,
          ]}
        >
          <View style={styles.header}>
            <IconButton icon="x" label="Close" onPress={onClose} />
            <View style={styles.titles}>
              <Text role="heading" aria-level={1} variant="section" align="center" numberOfLines={2}>
                {title}
              </Text>
              {subtitle ? (
                <Text variant="small" tone="second" align="center" numberOfLines={2}>
                  {subtitle}
                </Text>
              ) : null}
            </View>
          </View>
          <CoverContext value={setCovered}>
            {scroll ? (
              <Page footer={footer} contentStyle={styles.body}>
                {children}
              </Page>
            ) : (
              <View style={styles.fill}>
                {children}
                {footer}
              </View>
            )}
          </CoverContext>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, alignItems: "center", justifyContent: "center", backgroundColor: isWeb ? undefined : colors.page },
  stageWide: { paddingVertical: space.x3 },
  scrim: { position: "absolute", inset: 0, backgroundColor: colors.scrim, cursor: "auto" },
  sheet: { flex: 1, width: "100%", maxWidth: sizes.column, backgroundColor: colors.page },
  sheetWeb: {
    marginTop: space.md,
    borderTopLeftRadius: radii.xxl,
    borderTopRightRadius: radii.xxl,
    overflow: "hidden",
  },
  sheetFloating: { maxWidth: 520, maxHeight: 760, borderRadius: radii.xxl },
  header: {
    flexDirection: "row",
    alignItems: "center",
    paddingTop: space.md,
    paddingBottom: space.xs,
    paddingHorizontal: space.lg,
  },
  titles: { flex: 1, gap: 2, paddingLeft: space.sm, paddingRight: sizes.tap + space.sm },
  body: { gap: space.xl, padding: space.xl, paddingTop: space.lg },
  fill: { flex: 1 },
});
