export { BarredCustomersScreen as default } from "@/src/features/threads";
