import { limits } from "@larder/contract";
import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { FieldFrame } from "@/components/ui/field-frame";
import { Icon } from "@/components/ui/icon";
import { Notice } from "@/components/ui/notice";
import { ProgressBar } from "@/components/ui/progress-bar";
import {
  AddTile,
  PhotosDeniedDialog,
  pickImages,
  pickVideo,
  PictureTile,
  TileGrid,
  unreadablePicture,
} from "@/src/features/media";
import { holdFile } from "@/src/lib/held-files";
import { failureMessage, isRetryable } from "@/src/lib/request-error";
import { newRequestKey } from "@/src/lib/request-key";
import { space } from "@/src/lib/theme";
import type { LocalFile } from "@/src/lib/transport";
import { AttachmentSheet } from "./attachment-sheet";
import { partsOf, type Attachment } from "./post-draft";
import { cancelUpload, upload, useUploads } from "./uploads";
import { usePreview } from "./use-preview";

type Props = {
  slot: string;
  attachments: Attachment[];
  onChange: (change: (attachments: Attachment[]) => Attachment[]) => void;
  error?: string;
};

function attach(kind: Attachment["kind"], file: LocalFile, still?: LocalFile | null): Attachment {
  return {
    id: newRequestKey(),
    kind,
    alt: "",
    main: { file, url: null },
    still: still ? { file: still, url: null } : null,
  };
}

function nameOf({ kind }: Attachment, index: number): string {
  return kind === "video" ? "video" : `picture ${index + 1}`;
}

/** Up to six pictures or one video. Each starts uploading as soon as it is picked. */
export function AttachmentsField({ slot, attachments, onChange, error }: Props): ReactElement {
  const uploads = useUploads();
  const [openId, setOpenId] = useState<string>();
  const [denied, setDenied] = useState(false);
  const [refusal, setRefusal] = useState<string>();
  const room = attachments[0]?.kind === "video" ? 0 : limits.postImages - attachments.length;
  const opened = attachments.find(({ id }) => id === openId);

  async function add(added: Attachment[]): Promise<void> {
    await Promise.all(added.flatMap(partsOf).map(({ file }) => file && holdFile(file.uri)));
    onChange((all) => [...all, ...added]);
    added.forEach((attachment) => void upload(slot, attachment));
  }

  async function handleAddPictures(): Promise<void> {
    const picked = await pickImages(room);
    setDenied(picked.status === "denied");
    setRefusal(picked.status === "failed" ? unreadablePicture : undefined);
    if (picked.status === "picked") {
      await add(picked.images.map((image) => attach("image", image)));
    }
  }

  async function handleAddVideo(): Promise<void> {
    const picked = await pickVideo();
    setDenied(picked.status === "denied");
    setRefusal(picked.status === "refused" ? picked.reason : undefined);
    if (picked.status === "picked") {
      await add([attach("video", picked.video, picked.still)]);
    }
  }

  function handleRemove(attachment: Attachment): void {
    cancelUpload(attachment);
    onChange((all) => all.filter(({ id }) => id !== attachment.id));
  }

  return (
    <FieldFrame
      label="Pictures or video"
      help={
        attachments.length > 0
          ? "Tap one to describe, move or remove it."
          : `Up to ${limits.postImages} pictures, or one video of up to ${limits.videoSeconds} seconds.`
      }
      error={refusal ?? error}
    >
      <View style={styles.stack}>
        <TileGrid>
          {attachments.map((attachment, index) => (
            <AttachmentTile
              key={attachment.id}
              attachment={attachment}
              name={nameOf(attachment, index)}
              onOpen={() => setOpenId(attachment.id)}
            />
          ))}
          {room > 0 ? (
            <AddTile
              icon="image"
              label="Pictures"
              spokenLabel="Add pictures"
              onPress={() => void handleAddPictures()}
            />
          ) : null}
          {attachments.length === 0 ? (
            <AddTile icon="video" label="Video" spokenLabel="Add a video" onPress={() => void handleAddVideo()} />
          ) : null}
        </TileGrid>
        {attachments.map((attachment, index) => {
          const failure = uploads[attachment.id]?.error;
          const name = nameOf(attachment, index);
          const action = isRetryable(failure)
            ? { label: "Retry", onPress: () => void upload(slot, attachment) }
            : { label: "Remove", onPress: () => handleRemove(attachment) };
          return failure ? (
            <Notice
              key={attachment.id}
              tone="red"
              title={`Could not upload ${attachment.kind === "video" ? "the video" : name}`}
              message={failureMessage(failure)}
              action={{ ...action, spokenLabel: `${action.label} ${name}` }}
            />
          ) : null;
        })}
      </View>
      <PhotosDeniedDialog visible={denied} onClose={() => setDenied(false)} />
      {opened ? (
        <AttachmentSheet
          attachment={opened}
          attachments={attachments}
          onChange={onChange}
          onRemove={() => handleRemove(opened)}
          onClose={() => setOpenId(undefined)}
        />
      ) : null}
    </FieldFrame>
  );
}

type TileProps = { attachment: Attachment; name: string; onOpen: () => void };

function AttachmentTile({ attachment, name, onOpen }: TileProps): ReactElement {
  const state = useUploads()[attachment.id];
  const mark = attachment.kind === "video" ? "Video" : attachment.alt ? "Alt" : undefined;
  return (
    <PictureTile
      url={usePreview(attachment)}
      mark={mark}
      action={{ kind: "open", label: `Edit ${name}`, onPress: onOpen }}
    >
      {state?.error ? (
        <Icon name="alert-triangle" tone="onDark" />
      ) : state ? (
        <ProgressBar label={`Uploading ${name}`} value={state.progress} />
      ) : null}
    </PictureTile>
  );
}

const styles = StyleSheet.create({ stack: { gap: space.sm } });
