import type { Module } from "../platform/endpoint";
import { accountModule } from "./account";
import { authModule } from "./auth";
import { catalogModule } from "./catalog";
import { companiesModule } from "./companies";
import { feedModule } from "./feed";
import { linkPreviewsModule } from "./link-previews";
import { mediaModule } from "./media";
import { notificationsModule } from "./notifications";
import { ordersModule } from "./orders";
import { priceListsModule } from "./price-lists";
import { recommendationsModule } from "./recommendations";

// One to a line, in the order of the imports.
// prettier-ignore
export const modules: Module[] = [
  accountModule,
  authModule,
  catalogModule,
  companiesModule,
  feedModule,
  linkPreviewsModule,
  mediaModule,
  notificationsModule,
  ordersModule,
  priceListsModule,
  recommendationsModule,
];
