import type { Article } from "@wortvisite/shared";
import type { Figure } from "./svg";

export interface PlateLabel {
  article: Article;
  /** As it reads without its article: "rechter Vorhof". */
  de: string;
  en: string;
  /** As in Terminologia Anatomica. */
  la: string | null;
  ar: string;
  /** The names of all other labels that are also true of this one's spot. */
  partOf?: readonly string[];
  /** A point of the canvas, "x,y". The dot takes the structure's deepest spot close to it. */
  near?: string;
}

export interface Plate {
  /** Its place in the list of systems. */
  order: number;
  name: { de: string; en: string; ar: string };
  /** The canvas is 720 wide and this high. The image is cropped to the art. */
  height: number;
  drawing: Figure;
  /** By the name that the drawing gives the structure. */
  labels: Record<string, PlateLabel>;
  /** What the finished picture is checked against: counts, sides, what lies in front. */
  facts: readonly string[];
}
