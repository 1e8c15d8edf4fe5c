export { PriceListScreen as default } from "@/src/features/price-list";
