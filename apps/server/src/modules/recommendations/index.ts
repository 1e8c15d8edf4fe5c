import type { Module } from "../../platform/endpoint";
import { sendDailyRecommendations } from "./daily-notice";
import { listEndpoint } from "./list";
import { relatedEndpoint } from "./related";
import { forgetOldViews, signalEndpoints } from "./signals";

export { eraseSignals } from "./signals";

export const recommendationsModule: Module = {
  endpoints: [listEndpoint, relatedEndpoint, ...signalEndpoints],
  chores: [sendDailyRecommendations, forgetOldViews],
};
