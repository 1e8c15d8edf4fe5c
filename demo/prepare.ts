import path from "node:path";
import { customers, emailOf, suppliers } from "./companies";
import { fillDemo } from "./fill";

const dataDir = path.resolve(process.argv[2] ?? "data-demo");
await fillDemo(dataDir);

console.log("\nSign in as any of these. The code is printed here.");
for (const [kind, { name, team }] of [
  ["restaurant", customers.sole],
  ["restaurant", customers.luna],
  ["supplier", suppliers.dairy],
] as const) {
  for (const [person, role] of team) {
    console.log(`  ${emailOf(person).padEnd(22)}${role} at ${name} (${kind})`);
  }
}
console.log(`To start afresh, delete ${dataDir}. Pictures: Noto Emoji, © Google, Apache License 2.0.\n`);
