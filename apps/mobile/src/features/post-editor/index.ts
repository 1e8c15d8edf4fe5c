export { EditPostScreen, NewPostScreen } from "./editor-screens";
