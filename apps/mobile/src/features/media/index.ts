export { Picture } from "./picture";
export { PictureField } from "./picture-field";
export { PictureGridField } from "./picture-grid-field";
