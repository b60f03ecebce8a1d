// Written by `npm run content:plates`.
/// <reference types="./webp.d.ts" />
import heart from "./images/heart.webp";
import heartThumbnail from "./images/heart-thumbnail.webp";
import vessels from "./images/vessels.webp";
import vesselsThumbnail from "./images/vessels-thumbnail.webp";
import airways from "./images/airways.webp";
import airwaysThumbnail from "./images/airways-thumbnail.webp";
import digestive from "./images/digestive.webp";
import digestiveThumbnail from "./images/digestive-thumbnail.webp";
import hepatobiliary from "./images/hepatobiliary.webp";
import hepatobiliaryThumbnail from "./images/hepatobiliary-thumbnail.webp";
import skeleton from "./images/skeleton.webp";
import skeletonThumbnail from "./images/skeleton-thumbnail.webp";
import skull from "./images/skull.webp";
import skullThumbnail from "./images/skull-thumbnail.webp";
import knee from "./images/knee.webp";
import kneeThumbnail from "./images/knee-thumbnail.webp";
import endocrine from "./images/endocrine.webp";
import endocrineThumbnail from "./images/endocrine-thumbnail.webp";
import urinary from "./images/urinary.webp";
import urinaryThumbnail from "./images/urinary-thumbnail.webp";
import female from "./images/female.webp";
import femaleThumbnail from "./images/female-thumbnail.webp";
import male from "./images/male.webp";
import maleThumbnail from "./images/male-thumbnail.webp";
import brain from "./images/brain.webp";
import brainThumbnail from "./images/brain-thumbnail.webp";
import eye from "./images/eye.webp";
import eyeThumbnail from "./images/eye-thumbnail.webp";
import ear from "./images/ear.webp";
import earThumbnail from "./images/ear-thumbnail.webp";
import regions from "./images/regions.webp";
import regionsThumbnail from "./images/regions-thumbnail.webp";

export const PLATE_IMAGES: Record<string, { full: number; thumbnail: number }> = {
  "heart.webp": { full: heart, thumbnail: heartThumbnail },
  "vessels.webp": { full: vessels, thumbnail: vesselsThumbnail },
  "airways.webp": { full: airways, thumbnail: airwaysThumbnail },
  "digestive.webp": { full: digestive, thumbnail: digestiveThumbnail },
  "hepatobiliary.webp": { full: hepatobiliary, thumbnail: hepatobiliaryThumbnail },
  "skeleton.webp": { full: skeleton, thumbnail: skeletonThumbnail },
  "skull.webp": { full: skull, thumbnail: skullThumbnail },
  "knee.webp": { full: knee, thumbnail: kneeThumbnail },
  "endocrine.webp": { full: endocrine, thumbnail: endocrineThumbnail },
  "urinary.webp": { full: urinary, thumbnail: urinaryThumbnail },
  "female.webp": { full: female, thumbnail: femaleThumbnail },
  "male.webp": { full: male, thumbnail: maleThumbnail },
  "brain.webp": { full: brain, thumbnail: brainThumbnail },
  "eye.webp": { full: eye, thumbnail: eyeThumbnail },
  "ear.webp": { full: ear, thumbnail: earThumbnail },
  "regions.webp": { full: regions, thumbnail: regionsThumbnail },
};
