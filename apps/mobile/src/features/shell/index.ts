export { AppRoot } from "./app-root";
export { CrashScreen, NotFoundScreen } from "./dead-ends";
export { FrameGate } from "./frame-gate";
export { Landing } from "./landing";
export { TabScreens } from "./tab-screens";
