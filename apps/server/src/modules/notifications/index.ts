import type { Module } from "../../platform/endpoint";
import { inboxEndpoints } from "./inbox";
import { preferenceEndpoints } from "./preferences";

export * from "./notify";

export const notificationsModule: Module = { endpoints: [...inboxEndpoints, ...preferenceEndpoints] };
