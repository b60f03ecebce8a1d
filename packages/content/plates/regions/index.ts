import { clipped, faded, placed } from "../kit";
import type { Plate } from "../kit";
import { back } from "./back";
import { front } from "./front";
import { labels } from "./labels";

const portrait = faded("360,208", "360,236", clipped("280,0! 440,0! 440,240! 280,240!", front));

export const plate: Plate = {
  order: 16,
  name: { de: "Körperregionen", en: "Body regions", ar: "مناطق الجسم" },
  height: 1400,
  drawing: [
    placed({ x: -70, scale: 0.84 }, front),
    placed({ x: 220, y: 10, scale: 1.75, about: "360,0" }, portrait),
    placed({ x: 322, y: 548, scale: 0.62 }, back),
  ],
  labels,
  facts: [
    "One figure stands in the anatomical position, seen from the front and, smaller, from behind.",
    "The enlarged head shows the forehead, and the temples between brow and ear.",
    "The thumbs point outwards. Each hand has five fingers, and each foot five toes.",
    "The elbows are level with the waist, and the wrists with the crotch.",
    "The epigastrium lies under the xiphoid, between the two hypochondria.",
    "The flanks lie beside the navel, and the hypogastrium below it.",
    "The groin follows the fold from the iliac spine to the pubis.",
    "The inner ankle is higher than the outer one.",
    "Occiput, nape, lower back, buttocks, popliteal fossa, calf and heel show only from behind.",
  ],
};
