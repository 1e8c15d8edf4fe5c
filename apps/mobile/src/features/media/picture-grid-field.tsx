import type { ReactElement, ReactNode } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { FieldFrame, type FieldFrameProps } from "@/components/ui/field-frame";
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
  value: string[];
  onChange: (urls: string[]) => void;
  max: number;
  /** True while a picture is not stored yet, so that the form can wait. */
  onBusyChange?: (busy: boolean) => void;
};

/** Several pictures in a form, in three square columns. */
export function PictureGridField({ value, onChange, max, onBusyChange, ...frame }: Props): ReactElement {
  const { uploads, problem, pick, send, drop, clearProblem } = usePictureUploads({
    onStored: (url) => onChange([...value, url]),
    onBusyChange,
  });
  const room = max - value.length - uploads.length;
  const failed = uploads.filter((upload) => upload.error);

  async function handleRetry(): Promise<void> {
    for (const { image } of failed) {
      await send(image);
    }
  }

  return (
    <FieldFrame {...frame} error={problem === "failed" ? unreadablePicture : frame.error}>
      <View style={styles.stack}>
        <View style={styles.grid}>
          {value.map((url, index) => (
            <Tile
              key={url}
              url={url}
              position={index + 1}
              onRemove={() => onChange(value.filter((other) => other !== url))}
            />
          ))}
          {uploads.map(({ image, progress, error }, index) => (
            <Tile key={image.uri} url={image.uri} position={value.length + index + 1} onRemove={() => drop(image)}>
              {error ? (
                <Text variant="smallBold" tone="onDark" align="center">
                  Not uploaded
                </Text>
              ) : (
                <ProgressBar label="Uploading picture" value={progress} />
              )}
            </Tile>
          ))}
          {room > 0 ? (
            <View style={styles.cell}>
              <Pressable
                role="button"
                aria-label="Add pictures"
                onPress={() => void pick(room)}
                style={({ pressed }) => [styles.square, styles.add, pressed && pressedLooks.tile]}
              >
                <Icon name="plus" size={20} tone="blue" />
                <Text variant="smallBold" tone="blue">
                  Add
                </Text>
              </Pressable>
            </View>
          ) : null}
        </View>
        <WriteError error={failed[0]?.error} onRetry={() => void handleRetry()} />
      </View>
      <PhotosDeniedDialog visible={problem === "denied"} onClose={clearProblem} />
    </FieldFrame>
  );
}

type TileProps = { url: string; position: number; onRemove: () => void; children?: ReactNode };

function Tile({ url, position, onRemove, children }: TileProps): ReactElement {
  return (
    <View style={styles.cell}>
      <View style={styles.square}>
        <Picture url={url} label={`Picture ${position}`} style={StyleSheet.absoluteFill} />
        {children ? <View style={styles.veil}>{children}</View> : null}
        <IconButton
          icon="x"
          label={`Remove picture ${position}`}
          variant="scrim"
          size="sm"
          onPress={onRemove}
          style={styles.remove}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: space.sm },
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -space.xs },
  cell: { width: "33.33%", padding: space.xs },
  square: { aspectRatio: 1, borderRadius: radii.md, overflow: "hidden" },
  add: {
    alignItems: "center",
    justifyContent: "center",
    gap: space.xs,
    borderWidth: 1,
    borderColor: colors.blueBorder,
    backgroundColor: colors.blueWash,
  },
  veil: { flex: 1, justifyContent: "flex-end", padding: space.sm, backgroundColor: colors.scrim },
  remove: { position: "absolute", top: 0, right: 0 },
});
