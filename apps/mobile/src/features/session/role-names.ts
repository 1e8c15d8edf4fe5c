import type { CompanyType, Role } from "@larder/contract";

export const roleNames: Record<Role, string> = {
  owner: "Owner",
  admin: "Admin",
  buyer: "Buyer",
  staff: "Staff",
  viewer: "Viewer",
};

export const companyTypeNames: Record<CompanyType, string> = { customer: "Customer", supplier: "Supplier" };
