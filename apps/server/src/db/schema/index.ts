export * from "./columns";
export * from "./companies";
export * from "./media";
export * from "./notifications";
export * from "./orders";
export * from "./people";
export * from "./platform";
export * from "./products";
