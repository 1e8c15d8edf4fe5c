import { createAdapter } from "@socket.io/postgres-adapter";
import type { FastifyInstance } from "fastify";
import type { Pool } from "pg";
import { Server } from "socket.io";
import { identify } from "../modules/auth";
import type { Module } from "../platform/endpoint";
import { digest } from "../platform/ids";
import { sessionRoom, userRoom, type LiveServer } from "../platform/live";
import type { Work } from "../platform/work";

export function openSockets(
  app: FastifyInstance,
  pool: Pool | undefined,
  modules: Module[],
  newWork: () => Work,
): LiveServer {
  const io: LiveServer = new Server(app.server, { serveClient: false, maxHttpBufferSize: 4_096 });
  if (pool) {
    io.adapter(
      createAdapter(pool, { errorHandler: (err) => app.log.error({ err }, "Live events could not cross servers") }),
    );
  }

  io.use((socket, next) => {
    const token = String(socket.handshake.auth.token);
    identify(newWork(), token).then(
      (identity) => {
        socket.data = { userId: identity?.caller.userId ?? "", token };
        next(identity ? undefined : new Error("signed_out"));
      },
      () => next(new Error("unavailable")),
    );
  });

  io.on("connection", (socket) => {
    void socket.join([userRoom(socket.data.userId), sessionRoom(digest(socket.data.token))]);
    modules.forEach((module) => module.onSocket?.(socket, newWork));
    // A sign-out between the first check and the join would have missed this socket.
    identify(newWork(), socket.data.token).then(
      (identity) => identity ?? socket.conn.close(),
      () => socket.conn.close(),
    );
  });
  return io;
}
