import { api, type Supplier } from "@larder/contract";
import { useMemo, useState, type ReactElement, type ReactNode } from "react";
import { Keyboard } from "react-native";
import { TopBarSlot } from "@/components/layout/top-bar";
import { BackRow } from "@/components/ui/back-row";
import { Card } from "@/components/ui/card";
import { Fact } from "@/components/ui/fact";
import { IconButton } from "@/components/ui/icon-button";
import { Page } from "@/components/ui/page";
import { PagedList } from "@/components/ui/paged-list";
import { PhoneFact } from "@/components/ui/phone-fact";
import { SearchField } from "@/components/ui/search-field";
import { Empty, QueryPlaceholder } from "@/components/ui/states";
import { Text } from "@/components/ui/text";
import { CartButton } from "@/src/features/cart";
import { SupplierPosts } from "@/src/features/feed";
import { useActing } from "@/src/features/session";
import { invalidate } from "@/src/lib/query-client";
import { isRetryable } from "@/src/lib/request-error";
import { space } from "@/src/lib/theme";
import { useApiQuery } from "@/src/lib/use-api";
import { defaultOptions, useCatalogStore } from "./catalog-store";
import { CategoryChips } from "./components/category-chips";
import { NoProducts } from "./components/no-products";
import { PriceNote } from "./components/price-note";
import { ListedProduct } from "./components/product-card";
import { SearchNotice } from "./components/search-notice";
import { SupplierProfile } from "./components/supplier-profile";
import { TabStrip } from "./components/tab-strip";
import { shareSupplier } from "./links";
import { MuteButton } from "./mute-button";
import { cachedSuppliers } from "./supplier-cache";
import { useProductSearch } from "./use-product-search";
import { useSearchInput } from "./use-search-input";

type PartProps = { supplier: Supplier; header: ReactNode };

const tabs = ["Products", "Posts", "About"] as const;

export function SupplierScreen({ id }: { id: string }): ReactElement {
  const shopping = useActing().can("customer");
  const [tab, setTab] = useState<(typeof tabs)[number]>("Products");
  const query = useApiQuery(api.getSupplier, { params: { id } });
  const listed = useMemo(() => cachedSuppliers().find((each) => each.id === id), [id]);
  const gone = query.error !== null && !isRetryable(query.error);
  const supplier = gone ? undefined : (query.data ?? listed);

  if (!supplier) {
    return (
      <Page>
        <BackRow />
        {gone ? (
          <Empty
            icon="store"
            title="This supplier is not available"
            message="It may have closed, or the link may be wrong."
          />
        ) : (
          <QueryPlaceholder what="the supplier" query={query} />
        )}
      </Page>
    );
  }

  const header = (
    <>
      <BackRow fallback={shopping ? "/catalog" : "/company"}>
        {shopping && supplier.following ? <MuteButton supplier={supplier} /> : null}
        <IconButton icon="share-2" label="Share this supplier" onPress={() => shareSupplier(supplier)} />
      </BackRow>
      <SupplierProfile supplier={supplier} />
      <TabStrip tabs={tabs} chosen={tab} onChoose={setTab} />
    </>
  );
  return (
    <>
      <TopBarSlot>{shopping ? <CartButton /> : null}</TopBarSlot>
      {tab === "Products" ? <SupplierProducts supplier={supplier} header={header} /> : null}
      {tab === "Posts" ? <SupplierPosts supplierId={id} header={header} /> : null}
      {tab === "About" ? <SupplierAbout supplier={supplier} header={header} /> : null}
    </>
  );
}

function SupplierProducts({ supplier, header }: PartProps): ReactElement {
  const mode = useCatalogStore((state) => state.options.mode);
  const input = useSearchInput(useMemo(() => ({ ...defaultOptions, supplier }), [supplier]));
  const results = useProductSearch(input.search, true);
  // The profile makes way while searching, or the keyboard would cover every result.
  const [searching, setSearching] = useState(false);

  function stopSearching(): void {
    Keyboard.dismiss();
    input.field.onChangeText("");
    setSearching(false);
  }

  const empty = (
    <NoProducts input={input} results={results} onWiden={input.category ? () => input.setCategory(null) : undefined} />
  );
  return (
    <PagedList
      what="products"
      query={results.query}
      items={results.items ?? []}
      gap={mode === "cards" ? space.md : space.sm}
      onRefresh={() => invalidate(api.getSupplier, api.listCategories)}
      header={
        <>
          {searching ? (
            <BackRow onBack={stopSearching}>
              <Text variant="bold" numberOfLines={1}>
                {supplier.name}
              </Text>
            </BackRow>
          ) : (
            header
          )}
          <SearchField label="Search its products" {...input.field} onFocus={() => setSearching(true)} />
          <CategoryChips {...results} chosen={input.category} onChoose={input.setCategory} />
          <SearchNotice input={input} results={results} />
          {results.items?.length ? <PriceNote /> : null}
        </>
      }
      empty={null}
      ListEmptyComponent={empty}
      {...(results.source !== "server" && { ListFooterComponent: null })}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <ListedProduct product={item} words={results.matchedWords} mode={mode} />}
    />
  );
}

function SupplierAbout({ supplier, header }: PartProps): ReactElement {
  return (
    <Page>
      {header}
      <Card padding={20} gap={16}>
        {supplier.description ? <Text selectable>{supplier.description}</Text> : null}
        <Fact icon="map-pin" label="Address" value={supplier.address} />
        <PhoneFact phone={supplier.phone} />
        <Fact icon="file-text" label="VAT number" value={supplier.vatNumber} />
      </Card>
    </Page>
  );
}
