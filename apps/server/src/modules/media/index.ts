export { attachMedia } from "./attach-media";
