import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { FieldFrame, type FieldFrameProps } from "@/components/ui/field-frame";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Text } from "@/components/ui/text";
import { WriteError } from "@/components/ui/write-error";
import { space } from "@/src/lib/theme";
import { PhotosDeniedDialog } from "./photos-denied-dialog";
import { AddTile, PictureTile, TileGrid } from "./tile-grid";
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
        <TileGrid>
          {value.map((url, index) => (
            <PictureTile
              key={url}
              url={url}
              action={{
                kind: "remove",
                label: `Remove picture ${index + 1}`,
                onPress: () => onChange(value.filter((other) => other !== url)),
              }}
            />
          ))}
          {uploads.map(({ image, progress, error }, index) => (
            <PictureTile
              key={image.uri}
              url={image.uri}
              action={{
                kind: "remove",
                label: `Remove picture ${value.length + index + 1}`,
                onPress: () => drop(image),
              }}
            >
              {error ? (
                <Text variant="smallBold" tone="onDark" align="center">
                  Not uploaded
                </Text>
              ) : (
                <ProgressBar label="Uploading picture" value={progress} />
              )}
            </PictureTile>
          ))}
          {room > 0 ? (
            <AddTile icon="plus" label="Add" spokenLabel="Add pictures" onPress={() => void pick(room)} />
          ) : null}
        </TileGrid>
        <WriteError error={failed[0]?.error} onRetry={() => void handleRetry()} />
      </View>
      <PhotosDeniedDialog visible={problem === "denied"} onClose={clearProblem} />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ stack: { gap: space.sm } });
