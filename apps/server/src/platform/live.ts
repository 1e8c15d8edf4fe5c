import type { ClientEvents, ServerEvents } from "@larder/contract";
import type { Server, Socket } from "socket.io";
import type { Work } from "./work";

/** An event for the sockets in some rooms, or an order to drop those sockets. */
export type Delivery = { rooms: string[] } & ({ event: keyof ServerEvents; args: unknown[] } | { drop: true });

type PeerEvents = { deliveries: (deliveries: Delivery[]) => void };
type SocketData = { userId: string; token: string };

export type LiveServer = Server<ClientEvents, ServerEvents, PeerEvents, SocketData>;
export type LiveSocket = Socket<ClientEvents, ServerEvents, PeerEvents, SocketData>;

export function userRoom(userId: string): string {
  return `user:${userId}`;
}

export function sessionRoom(tokenHash: string): string {
  return `session:${tokenHash}`;
}

export function delivery<Event extends keyof ServerEvents>(
  rooms: string[],
  event: Event,
  ...args: Parameters<ServerEvents[Event]>
): Delivery {
  return { rooms, event, args };
}

/** Sends an event to some rooms, on every server, once the work has committed. */
export function emit<Event extends keyof ServerEvents>(
  work: Work,
  rooms: string[],
  event: Event,
  ...args: Parameters<ServerEvents[Event]>
): void {
  work.deliver([delivery(rooms, event, ...args)]);
}

/** Cuts the connections in a room. Their clients reconnect, and get only what they may still have. */
export function dropSockets(work: Work, room: string): void {
  work.deliver([{ rooms: [room], drop: true }]);
}

/** One commit's events cross to the other servers as one message, however many users they reach. */
export function connectDeliveries(io: LiveServer, hasPeers: boolean): (deliveries: Delivery[]) => void {
  function deliverHere(deliveries: Delivery[]): void {
    const { adapter, sockets } = io.sockets;
    for (const each of deliveries) {
      // Socket.IO reads an empty list of rooms as everybody.
      const rooms = each.rooms.filter((room) => adapter.rooms.has(room));
      if ("drop" in each) {
        for (const id of rooms.flatMap((room) => [...(adapter.rooms.get(room) ?? [])])) {
          sockets.get(id)?.conn.close();
        }
      } else if (rooms.length > 0) {
        io.local.to(rooms).emit(each.event, ...(each.args as Parameters<ServerEvents[typeof each.event]>));
      }
    }
  }

  io.on("deliveries", deliverHere);
  return (deliveries) => {
    deliverHere(deliveries);
    if (hasPeers && deliveries.length > 0) {
      io.serverSideEmit("deliveries", deliveries);
    }
  };
}
