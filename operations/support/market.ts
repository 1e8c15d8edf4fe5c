import { api } from "@larder/contract";
import { createCast } from "../../apps/server/test/cast";
import { createClient } from "../../apps/server/test/client";
import { uploadImage } from "../../apps/server/test/uploads";

export type Market = Awaited<ReturnType<typeof openMarket>>;

export const supplierEmail = "dairy@example.com";
export const customerEmail = "chef@example.com";

/** A supplier with a product and a post, and a customer who follows it and has commented. */
export async function openMarket(url: string, readCode: (email: string) => Promise<string>) {
  const cast = createCast(url, readCode);
  const supplier = await cast.supplier("Alpine Dairy", supplierEmail);
  const customer = await cast.customer("Trattoria Sole", customerEmail);
  const picture = await uploadImage(supplier);
  const product = await supplier.call(api.createProduct, {
    body: {
      name: "Crème fraîche",
      category: "Dairy",
      unit: "kg",
      packSize: 2.5,
      priceCents: 1250,
      imageUrls: [picture.url],
    },
  });
  await customer.call(api.followSupplier, { params: { supplierId: supplier.companyId } });
  const post = await supplier.call(api.createPost, {
    body: {
      text: 'Fresh today 🧀\n"Quotes", tabs\t and \\ too',
      media: [{ url: picture.url }],
      productIds: [product.id],
    },
  });
  const comment = await customer.call(api.addComment, { params: { id: post.id }, body: { text: "Is it organic?" } });
  return { cast, supplier, customer, picture, product, post, comment };
}

/** The same member, on another server or the same one restarted. */
export function at(url: string, { token, companyId }: { token: string; companyId: string }) {
  return createClient(url, token, companyId);
}

/** Four packs, €50.00. */
export function orderBody({ supplier, product }: Market, note = "") {
  const requestedDate = new Date(Date.now() + 3 * 86_400_000).toISOString().slice(0, 10);
  const lines = [{ productId: product.id, quantity: 4, unitPriceCents: product.priceCents }];
  return { supplierId: supplier.companyId, requestedDate, note, lines };
}
