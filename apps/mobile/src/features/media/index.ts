export { Picture } from "./picture";
export { PictureField } from "./picture-field";
export { PictureGridField } from "./picture-grid-field";
export { MediaCarousel } from "./media-carousel";
export { PhotosDeniedDialog } from "./photos-denied-dialog";
export { pickImages } from "./pick-images";
export { pickVideo } from "./pick-video";
export { unreadablePicture } from "./use-picture-uploads";
export { AddTile, PictureTile, TileGrid } from "./tile-grid";
