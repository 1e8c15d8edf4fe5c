// The server runs in this very process, so that it gets the signals meant for it. Arguments are those of `larder`.
import { pathToFileURL } from "node:url";
import { installAndBuild } from "./workspace.mjs";

await installAndBuild();
await import(pathToFileURL("dist/server/larder.js").href);
