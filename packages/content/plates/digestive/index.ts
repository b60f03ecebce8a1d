import type { Plate } from "../kit";
import { body, trachea } from "./body";
import { labels } from "./labels";
import { largeIntestine } from "./largeIntestine";
import { smallIntestine } from "./smallIntestine";
import {
  bileDucts,
  diaphragm,
  duodenum,
  lesserOmentum,
  liver,
  pancreas,
  spleen,
  stomach,
} from "./upperAbdomen";

export const plate: Plate = {
  order: 4,
  name: { de: "Verdauungstrakt", en: "Digestive tract", ar: "السبيل الهضمي" },
  height: 1350,
  drawing: [
    body,
    diaphragm,
    spleen,
    lesserOmentum,
    bileDucts,
    pancreas,
    duodenum,
    smallIntestine,
    largeIntestine,
    stomach,
    trachea,
    liver,
  ],
  labels,
  facts: [
    "The trunk is seen from the front, with the chest shortened; the head is cut in the midline.",
    "The esophagus starts behind the larynx and passes behind the liver's left lobe to the cardia.",
    "The liver and the gallbladder lie on the patient's right, the stomach and spleen on the left.",
    "The gastric fundus rises above the cardia, and the pylorus lies right of the midline.",
    "The duodenum curves round the head of the pancreas, behind the transverse colon.",
    "The jejunum lies at the upper left, and the narrower, paler ileum at the lower right.",
    "The ileum enters the colon from the medial side, above the cecum.",
    "The free tenia leads to the appendix, and the rectum has neither teniae nor haustra.",
    "The rectum has two transverse folds on the left, and one between them on the right.",
    "The left colic flexure is higher than the right.",
  ],
};
