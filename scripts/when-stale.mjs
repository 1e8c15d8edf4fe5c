import { createHash } from "node:crypto";
import { existsSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from "node:fs";
import path from "node:path";

const notSource = /^(node_modules|dist|ios|android|test|\..*|.*\.tsbuildinfo|.*\.test\.tsx?)$/;

function* filesUnder(entry) {
  if (!statSync(entry).isDirectory()) {
    yield entry;
    return;
  }
  for (const name of readdirSync(entry)
    .filter((each) => !notSource.test(each))
    .sort()) {
    yield* filesUnder(path.join(entry, name));
  }
}

/** Runs `build` unless `outdir` was already built from these very sources. */
export async function whenStale(outdir, sources, build) {
  const hash = createHash("sha256");
  for (const file of sources.flatMap((source) => [...filesUnder(source)])) {
    hash.update(file).update(readFileSync(file));
  }
  const digest = hash.digest("hex");
  const stamp = `${outdir}.stamp`;
  if (existsSync(outdir) && existsSync(stamp) && readFileSync(stamp, "utf8") === digest) {
    return;
  }
  console.log(`Building ${outdir}…`);
  [outdir, stamp].forEach((old) => rmSync(old, { recursive: true, force: true }));
  await build(outdir);
  writeFileSync(stamp, digest);
}
