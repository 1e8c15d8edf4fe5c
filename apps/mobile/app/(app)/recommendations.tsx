export { RecommendationsScreen as default } from "@/src/features/catalog";
