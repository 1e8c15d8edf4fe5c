export { FrameGate as default } from "@/src/features/shell";

// A page opened by a link has the tabs under it, to go back to.
export const unstable_settings = { anchor: "(tabs)" };
