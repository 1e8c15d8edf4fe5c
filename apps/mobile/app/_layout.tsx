export { AppRoot as default, CrashScreen as ErrorBoundary } from "@/src/features/shell";
