import type { ReactElement } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { FieldFrame, fieldLooks, type FieldFrameProps } from "@/components/ui/field-frame";
import { Icon } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Text } from "@/components/ui/text";
import { WriteError } from "@/components/ui/write-error";
import { colors, pressedLooks, radii, space } from "@/src/lib/theme";
import { PhotosDeniedDialog } from "./photos-denied-dialog";
import { Picture } from "./picture";
import { unreadablePicture, usePictureUploads } from "./use-picture-uploads";

type Props = FieldFrameProps & {
  value: string | null | undefined;
  onChange: (url: string | null) => void;
  /** True while a picture is not stored yet, so that the form can wait. */
  onBusyChange?: (busy: boolean) => void;
};

/** One picture in a form, such as a logo or avatar. */
export function PictureField({ value, onChange, onBusyChange, ...frame }: Props): ReactElement {
  const { uploads, problem, pick, send, drop, clearProblem } = usePictureUploads({ onStored: onChange, onBusyChange });
  const [upload] = uploads;
  const shown = upload?.image.uri ?? value;
  const noun = frame.label.toLowerCase();
  const action = `${shown ? "Change" : "Add"} ${noun}`;

  return (
    <FieldFrame {...frame} error={problem === "failed" ? unreadablePicture : frame.error}>
      <View style={styles.stack}>
        <View style={fieldLooks.box}>
          <Pressable
            role="button"
            aria-label={action}
            disabled={upload !== undefined}
            onPress={() => void pick(1)}
            style={({ pressed }) => [styles.main, pressed && pressedLooks.row]}
          >
            <View style={styles.words}>
              <Text variant="bold" tone={upload ? "second" : "blue"}>
                {upload ? (upload.error ? "Not uploaded" : "Uploading…") : action}
              </Text>
              {upload && !upload.error ? <ProgressBar label={`Uploading ${noun}`} value={upload.progress} /> : null}
            </View>
            {shown ? (
              <Picture url={shown} style={styles.thumbnail} />
            ) : (
              <View style={styles.thumbnail}>
                <Icon name="image" size={20} tone="faint" />
              </View>
            )}
          </Pressable>
          {shown ? (
            <IconButton
              icon="x"
              label={`Remove ${noun}`}
              variant="plain"
              onPress={() => (upload ? drop(upload.image) : onChange(null))}
            />
          ) : null}
        </View>
        {upload ? <WriteError error={upload.error} onRetry={() => void send(upload.image)} /> : null}
      </View>
      <PhotosDeniedDialog visible={problem === "denied"} onClose={clearProblem} />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  stack: { gap: space.sm },
  main: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    padding: 11,
    paddingLeft: space.lg,
    borderRadius: radii.md,
  },
  words: { flex: 1, gap: 6 },
  thumbnail: {
    width: 48,
    height: 48,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.md,
    backgroundColor: colors.recessed,
  },
});
