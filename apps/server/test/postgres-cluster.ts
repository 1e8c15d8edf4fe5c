import { execFile, execFileSync } from "node:child_process";
import { once } from "node:events";
import { existsSync, readdirSync } from "node:fs";
import { chown, mkdtemp, rm } from "node:fs/promises";
import { createServer, type AddressInfo } from "node:net";
import { tmpdir } from "node:os";
import path from "node:path";
import { promisify } from "node:util";

export type Cluster = Awaited<ReturnType<typeof startCluster>>;

/** For a server that must come back on the same port. */
export async function freePort() {
  const probe = createServer().listen(0, "127.0.0.1");
  await once(probe, "listening");
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), "close");
  return port;
}

/** Debian keeps the server's programs off the PATH. */
function program(name: string) {
  const versions = "/usr/lib/postgresql";
  const newest = existsSync(versions) && readdirSync(versions).sort((a, b) => Number(b) - Number(a))[0];
  return newest ? path.join(versions, newest, "bin", name) : name;
}

/** PostgreSQL refuses to run as root. */
function clusterOwner() {
  const id = (flag: string) => Number(execFileSync("id", [flag, "postgres"]));
  return process.getuid?.() === 0 ? { uid: id("-u"), gid: id("-g") } : undefined;
}

/** A throwaway PostgreSQL on loopback, from the installed binaries. `settings` are lines such as "fsync=off". */
export async function startCluster(settings: string[] = []) {
  const folder = await mkdtemp(path.join(tmpdir(), "larder-postgres-"));
  const owner = clusterOwner();
  if (owner) {
    await chown(folder, owner.uid, owner.gid);
  }
  const port = await freePort();
  const flags = [`port=${port}`, "listen_addresses=127.0.0.1", "unix_socket_directories=", ...settings];
  const run = (name: string, ...args: string[]) =>
    promisify(execFile)(program(name), ["-D", "data", ...args], { cwd: folder, ...owner });
  const start = () => run("pg_ctl", "start", "-l", "log", "-o", flags.map((flag) => `-c ${flag}`).join(" "));
  /** "immediate" is a crash: the next start replays the log. */
  const stop = (mode: "fast" | "immediate" = "fast") => run("pg_ctl", "stop", "-m", mode);

  await run("initdb", "-U", "postgres", "--auth=trust", "--encoding=UTF8", "--locale=C.UTF-8", "--no-sync");
  await start();
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start,
    stop,
    async remove() {
      if (existsSync(path.join(folder, "data/postmaster.pid"))) {
        await stop("immediate");
      }
      await rm(folder, { recursive: true });
    },
  };
}
