export { EditCompanyScreen as default } from "@/src/features/company";
