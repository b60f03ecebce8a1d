// Written by `npm run content:plates`.
/// <reference types="./webp.d.ts" />
import heart from "./images/heart.webp";
import heartThumbnail from "./images/heart-thumbnail.webp";

export const PLATE_IMAGES: Record<string, { full: number; thumbnail: number }> = {
  "heart.webp": { full: heart, thumbnail: heartThumbnail },
};
