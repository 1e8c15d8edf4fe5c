import { api } from "@larder/contract";

/** One caller of every kind that an access rule must tell apart. */
export async function gatherCallers({ server, customer, supplier }) {
  async function removedFrom(owner) {
    const member = await server.colleague(owner, "admin");
    await owner.call(api.endMembership, { params: { id: member.membershipId } });
    return member;
  }

  return {
    signedOut: server.stranger,
    customerOwner: customer,
    customerAdmin: await server.colleague(customer, "admin"),
    customerBuyer: await server.colleague(customer, "buyer"),
    customerViewer: await server.colleague(customer, "viewer"),
    supplierOwner: supplier,
    supplierAdmin: await server.colleague(supplier, "admin"),
    supplierStaff: await server.colleague(supplier, "staff"),
    otherCustomer: await server.customer("Rival"),
    otherSupplier: await server.supplier("Other Dairy"),
    removedCustomer: await removedFrom(customer),
    removedSupplier: await removedFrom(supplier),
  };
}

export const ourBuyers = ["customerOwner", "customerAdmin", "customerBuyer"];
export const ourCustomer = [...ourBuyers, "customerViewer"];
export const ourEditors = ["supplierOwner", "supplierAdmin"];
export const ourSupplier = [...ourEditors, "supplierStaff"];
export const ourManagers = ["customerOwner", "customerAdmin", ...ourEditors];
export const bothSides = [...ourCustomer, ...ourSupplier];
export const customers = [...ourCustomer, "otherCustomer"];
export const suppliers = [...ourSupplier, "otherSupplier"];
export const readers = [...bothSides, "otherCustomer"];
export const members = [...readers, "otherSupplier"];
export const users = [...members, "removedCustomer", "removedSupplier"];
export const anyone = [...users, "signedOut"];
