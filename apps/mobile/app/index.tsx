export { Landing as default } from "@/src/features/shell";
