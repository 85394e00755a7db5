export { FullScreenModal as DialogLayer } from "@/design-system/overlays/full-screen-modal";
