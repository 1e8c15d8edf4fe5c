// The server runs in this very process, so that it gets the signals meant for it. Arguments are those of `larder`.
// `npm start` uses exec, since a shell would keep SIGINT to itself. Windows has no exec and takes the plain command.
import { pathToFileURL } from "node:url";
import { installAndBuild } from "./workspace.mjs";

await installAndBuild();
await import(pathToFileURL("dist/server/larder.js").href);
