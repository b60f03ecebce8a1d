import { along, paired, part, step, strokes, TISSUES, tube, wash } from "../kit";
import type { Area, Figure, PartStyle, Points } from "../kit";

const { ink, shade } = TISSUES.bone;

/** The skeleton is drawn about x 0, with the patient's left side at positive x. */
export const onBothSides = (figure: Figure): Figure => paired(figure, 0);

export const bone = (name: string, area: Area, style?: PartStyle): Figure =>
  part(name, area, "bone", { outline: 1.1, rim: 4, ...style });

export const smallBone = (name: string, area: Area, style?: PartStyle): Figure =>
  bone(name, area, { outline: 0.8, rim: 1.8, ...style });

export const cartilage = (name: string, area: Area): Figure =>
  part(name, area, "cartilage", { outline: 0.8, rim: 1.6 });

export const edges = (...lines: Points[]): Figure =>
  strokes(lines, ink, { width: 0.7, opacity: 0.6 });

export const fossa = (area: Area, blur = 1.5): Figure => wash(area, shade, { opacity: 0.7, blur });

export interface Ray {
  /** From the base, with its width, towards the tip. */
  course: string;
  /** The bone of the palm or the sole, then each phalanx. */
  lengths: readonly number[];
  /** The turn at each joint, in degrees. */
  bend?: number;
}

/** A finger or a toe: a chain of waisted bones, of which the first takes the name. */
export function ray(name: string, { course, lengths, bend = 0 }: Ray): Figure {
  const { x, y, width, angle } = along(course, 0);
  let joint = { x, y };
  return lengths.map((length, index) => {
    const at = (reach: number, girth: number) => ({
      ...step(joint, angle + bend * index, reach),
      width: width * girth * 0.88 ** index,
    });
    const base = { ...at(1, 1), sharp: true };
    const waist = at(length / 2, 0.55 + 1 / length);
    const isTip = index === lengths.length - 1;
    const head = { ...at(length - 1, isTip ? 0.6 : 0.92), sharp: !isTip };
    const shape = tube([base, waist, head]);
    joint = at(length, 1);
    return smallBone(index === 0 ? name : "phalanx", shape);
  });
}
