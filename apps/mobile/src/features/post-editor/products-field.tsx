import { api, formatMoney, limits, packLabel, type Product } from "@larder/contract";
import { useState, type ReactElement } from "react";
import { Button } from "@/components/ui/button";
import { FieldFrame } from "@/components/ui/field-frame";
import { IconButton } from "@/components/ui/icon-button";
import { PageFooter } from "@/components/ui/page";
import { PagedList } from "@/components/ui/paged-list";
import { Row } from "@/components/ui/row";
import { Sheet } from "@/components/ui/sheet";
import { Empty } from "@/components/ui/states";
import { useSettledValue } from "@/hooks/use-settled-value";
import { ProductPicture } from "@/src/features/product-parts";
import { useApiPages } from "@/src/lib/use-api";

type Props = { products: Product[]; onChange: (products: Product[]) => void; error?: string };

/** The products that a post links, chosen from the supplier's own catalog. */
export function ProductsField({ products, onChange, error }: Props): ReactElement {
  const [choosing, setChoosing] = useState(false);
  return (
    <FieldFrame label="Products" help="Customers add these to their cart from the post." error={error}>
      {products.map((product) => (
        <Row
          key={product.id}
          {...rowOf(product)}
          trailing={
            <IconButton
              icon="x"
              label={`Unlink ${product.name}`}
              variant="plain"
              size="sm"
              onPress={() => onChange(without(products, product))}
            />
          }
        />
      ))}
      <Button label="Link products" icon="link" variant="wash" size="sm" onPress={() => setChoosing(true)} />
      {choosing ? <ProductChooser products={products} onChange={onChange} onClose={() => setChoosing(false)} /> : null}
    </FieldFrame>
  );
}

function without(products: Product[], product: Product): Product[] {
  return products.filter(({ id }) => id !== product.id);
}

function rowOf(product: Product): { leading: ReactElement; title: string; detail: string } {
  const facts = [
    packLabel(product),
    formatMoney(product.priceCents),
    !product.active && "Unlisted, so customers won't see it",
  ];
  return {
    leading: <ProductPicture product={product} side={44} />,
    title: product.name,
    detail: facts.filter(Boolean).join(" · "),
  };
}

function idOf(product: Product): string {
  return product.id;
}

function ProductChooser({ products, onChange, onClose }: Props & { onClose: () => void }): ReactElement {
  const [typed, setTyped] = useState("");
  const q = useSettledValue(typed.trim(), 150);
  const query = useApiPages(api.listProducts, { query: { q } }, { keepPrevious: true });
  const full = products.length >= limits.postProducts;

  function renderItem({ item }: { item: Product }): ReactElement {
    const checked = products.some(({ id }) => id === item.id);
    const next = checked ? without(products, item) : full ? products : [...products, item];
    return <Row {...rowOf(item)} multiple checked={checked} onPress={() => onChange(next)} />;
  }

  return (
    <Sheet
      visible
      scroll={false}
      title="Link products"
      subtitle={
        full
          ? `A post takes at most ${limits.postProducts}. Untick one to choose another.`
          : `${products.length} of up to ${limits.postProducts} chosen`
      }
      onClose={onClose}
      footer={
        <PageFooter>
          <Button label="Done" onPress={onClose} />
        </PageFooter>
      }
    >
      <PagedList
        query={query}
        what="products"
        gap={0}
        keyExtractor={idOf}
        renderItem={renderItem}
        search={{
          label: "Search your products",
          value: typed,
          onChangeText: setTyped,
          maxLength: limits.searchCharacters,
        }}
        empty={
          q ? (
            <Empty icon="search" title="No product matches" message="Try fewer words, or its SKU." />
          ) : (
            <Empty icon="package" title="No products yet" message="Add some under Products, then link them here." />
          )
        }
      />
    </Sheet>
  );
}
