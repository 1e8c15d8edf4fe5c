import type { Module } from "../../platform/endpoint";
import { addCommentEndpoints } from "./add-comment";
import { barEndpoints } from "./bars";
import { changeCommentEndpoints } from "./change-comment";
import { tellFollowers } from "./fan-out";
import { needsReplyEndpoints } from "./needs-reply";
import { postListEndpoints } from "./post-lists";
import { reactionEndpoints } from "./reactions";
import { threadListEndpoints } from "./thread-lists";
import { serveWatching } from "./watching";
import { postWriteEndpoints } from "./write-posts";

export { eraseUserActivity } from "./erase-activity";

export const feedModule: Module = {
  endpoints: [
    ...postListEndpoints,
    ...postWriteEndpoints,
    ...reactionEndpoints,
    ...threadListEndpoints,
    ...addCommentEndpoints,
    ...changeCommentEndpoints,
    ...needsReplyEndpoints,
    ...barEndpoints,
  ],
  jobs: [tellFollowers],
  onSocket: serveWatching,
};
