// Builds the package for `npm pack` and for an install from git. pnpm runs this after every install, which needs no build.
import { installAndBuild } from "./workspace.mjs";

if (!/pnpm(\.\w+)?$/.test(process.env.npm_execpath ?? "")) {
  await installAndBuild();
}
