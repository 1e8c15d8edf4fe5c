import fc from "fast-check";
import { test } from "vitest";
import { can, companyTypes, roles, rolesManagedBy, rolesOf } from "./roles";

const settings = { seed: 3 };
const permission = fc.constantFrom(
  "member",
  "customer",
  "supplier",
  "manageCompany",
  "follow",
  "placeOrder",
  "editProducts",
);
const standing = fc.record({ companyType: fc.constantFrom(...companyTypes), role: fc.constantFrom(...roles) });

test("an owner or admin can do whatever any colleague can", () => {
  fc.assert(
    fc.property(standing, permission, fc.constantFrom("owner", "admin"), (colleague, wanted, role) =>
      can(colleague, wanted) ? can({ ...colleague, role }, wanted) : true,
    ),
    settings,
  );
});

test("a role that the company's type lacks can do nothing", () => {
  fc.assert(
    fc.property(
      standing,
      permission,
      (who, wanted) => rolesOf[who.companyType].includes(who.role) || !can(who, wanted),
    ),
    settings,
  );
});

test("only an owner manages ownership", () => {
  fc.assert(
    fc.property(standing, (who) => rolesManagedBy(who).includes("owner") === (who.role === "owner")),
    settings,
  );
});
