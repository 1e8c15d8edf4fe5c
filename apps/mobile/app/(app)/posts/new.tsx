export { NewPostScreen as default } from "@/src/features/post-editor";
