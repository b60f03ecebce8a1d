import { between, part, readPoints, strokes, TISSUES } from "../kit";
import type { Figure, PartStyle, Tones } from "../kit";

/** Pinker than the palette's ligament, which would vanish against bone. */
export const SINEW: Tones = { light: "#fbeee6", base: "#e9cdbf", shade: "#b48877", ink: "#7a5546" };

export const FIBROCARTILAGE: Tones = {
  light: "#b7cdea",
  base: "#89a9d4",
  shade: "#5777ab",
  ink: "#3c5580",
};

/** A bundle's two edges run the same way, and its fibres lie between them. */
const fibrous =
  (tones: Tones) =>
  (name: string, [first, last]: [string, string], fibres: number, style?: PartStyle): Figure => {
    const lines = between(first, last, 2 * fibres + 1);
    const everyOther = (start: number) => lines.filter((_, index) => index % 2 === start);
    return part(name, [...readPoints(first), ...readPoints(last).toReversed()], tones, {
      rim: 7,
      ...style,
      inside: [
        strokes(everyOther(0), tones.shade, { width: 1.2, opacity: 0.55 }),
        strokes(everyOther(1), tones.light, { width: 1.6, opacity: 0.7 }),
        style?.inside ?? [],
      ],
    });
  };

export const ligament = fibrous(SINEW);
export const muscle = fibrous(TISSUES.muscle);
export const meniscus = fibrous(FIBROCARTILAGE);
