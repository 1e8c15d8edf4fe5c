#!/usr/bin/env node
import path from "node:path";
import type { Manifest } from "./backup/archive";
import { StartError } from "./platform/errors";
import { createLog } from "./platform/log";
import { readSettings } from "./platform/settings";

const usage = `Usage:
  larder [serve]           Serve the API and the web app
  larder backup <folder>   Write the database and media to a new folder
  larder restore <folder>  Fill an empty database and media folder from a backup

Settings come from the environment: PORT, HOST, PUBLIC_URL, DATA_DIR, MEDIA_DIR, DATABASE_URL, SMTP_URL and more.
See docs/deploying.md.`;

function contents({ tables, media }: Manifest): string {
  const rows = tables.reduce((sum, table) => sum + table.rows, 0);
  return `${rows.toLocaleString("en")} rows and ${media.files.toLocaleString("en")} media files`;
}

async function runCommand([command = "serve", ...operands]: string[]): Promise<void> {
  const folder = operands.length === 1 && !operands[0]?.startsWith("-") && path.resolve(...operands);
  if ([command, ...operands].some((word) => ["help", "--help", "-h"].includes(word))) {
    console.log(usage);
  } else if (command === "serve" && operands.length === 0) {
    const settings = readSettings(process.env);
    await (await import("./serve")).serve(settings);
  } else if (command === "backup" && folder) {
    const manifest = await (await import("./backup/back-up")).backUp(readSettings(process.env), folder);
    console.log(`Backed up ${contents(manifest)} to ${folder}`);
  } else if (command === "restore" && folder) {
    const manifest = await (await import("./backup/restore")).restore(readSettings(process.env), folder);
    console.log(`Restored ${contents(manifest)}, as of ${manifest.madeAt}`);
  } else {
    throw new StartError(usage);
  }
}

try {
  await runCommand(process.argv.slice(2));
  process.exit(0);
} catch (error) {
  if (error instanceof StartError || (error as NodeJS.ErrnoException).syscall) {
    console.error((error as Error).message);
  } else {
    createLog({ LOG_LEVEL: "error" }, process.stderr).fatal({ err: error }, "Larder failed");
  }
  process.exit(1);
}
