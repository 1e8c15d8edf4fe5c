export { NewCompanyScreen as default } from "@/src/features/company";
