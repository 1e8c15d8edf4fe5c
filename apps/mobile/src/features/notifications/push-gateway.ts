import type { Notification } from "@larder/contract";
import { onLiveEvent } from "@/src/lib/live";

/** How notifications reach this device. A push vendor would be one more implementation. */
export type PushGateway = {
  /** The device's push token, or null when push is denied or there is none. */
  register: (userId: string) => Promise<string | null>;
  /** Gives a function that stops listening. */
  onReceive: (handler: (notification: Notification) => void) => () => void;
};

/** The local gateway has no token, and turns the socket's notifications into in-app items. */
export const pushGateway: PushGateway = {
  register: () => Promise.resolve(null),
  onReceive: (handler) => onLiveEvent("notification:new", handler),
};
