import { layOutPins } from "@wortvisite/learning";
import sharp from "sharp";
import { series } from "../../plates/kit";
import type { Point } from "../../plates/kit";
import { element, pathData, stroked, toSvg } from "../../plates/kit/svg";
import type { Attributes, Frame } from "../../plates/kit/svg";
import { PHONE_PLATE_WIDTH } from "./faults";
import type { Survey } from "./survey";

const PHONE_WIDTH = 360;
const GUTTER = (PHONE_WIDTH - PHONE_PLATE_WIDTH) / 2;
const PHONE_DENSITY = 2;
const LIGHT = { card: "#ffffff", ink: "#334155" };
const DARK = { card: "#0f172a", ink: "#cbd5e1" };
const GRID = { spacing: 50, color: "#0891b2", scale: 1.5 };
const CROP_SIZE = 1200;

const sheet = (markup: string[], frame: Frame, scale: number) =>
  Buffer.from(toSvg(() => markup.join(""), { kind: "picture", castShadows: false }, frame, scale));

const text = (content: string | number, attributes: Attributes) =>
  element("text", { "font-family": "sans-serif", "font-size": 9, ...attributes }, String(content));

const dotAt = ({ x, y }: Point) =>
  element("circle", { cx: x, cy: y, r: 2.5, fill: DARK.card, stroke: LIGHT.card });

/** The whole picture under a grid of canvas coordinates, with each dot named. */
export function gridProof(picture: Buffer, { frame, labels, system }: Survey) {
  const { left, top, width, height } = frame;
  const count = Math.ceil(Math.max(left + width, top + height) / GRID.spacing);
  const grid = series(count, (_, index) => index * GRID.spacing).flatMap((at) => [
    stroked(`M${at} ${top}v${height}M${left} ${at}h${width}`, GRID.color, 0.5, 0.35),
    text(at, { x: at + 1, y: top + 8, fill: GRID.color }),
    text(at, { x: left, y: at - 1, fill: GRID.color }),
  ]);
  const dots = labels.map((label) => {
    const [x, y] = [left + label.x * width, top + label.y * height];
    const name = label.id.slice(system.id.length + 1);
    return dotAt({ x, y }) + text(name, { x, y: y - 5, "text-anchor": "middle" });
  });
  return sharp(picture)
    .resize(Math.round(width * GRID.scale), Math.round(height * GRID.scale))
    .flatten({ background: LIGHT.card })
    .composite([{ input: sheet([...grid, ...dots], frame, GRID.scale) }]);
}

/** Overlapping tiles that cover the picture, row after row. */
export async function cropProofs(picture: Buffer) {
  const whole = await sharp(picture).metadata();
  const [width, height] = [Math.min(CROP_SIZE, whole.width), Math.min(CROP_SIZE, whole.height)];
  const starts = (length: number, size: number) =>
    series(Math.ceil(length / size), (share) => Math.round(share * (length - size)));
  return starts(whole.height, height).flatMap((top) =>
    starts(whole.width, width).map((left) =>
      sharp(picture).extract({ left, top, width, height }).flatten({ background: LIGHT.card }),
    ),
  );
}

/** The plate as a 360 px phone shows it, on a light and a dark card. */
export async function phoneProof(picture: Buffer, { labels, system }: Survey) {
  const { height, image, pins } = layOutPins(labels, system.aspectRatio, PHONE_PLATE_WIDTH);
  const art = await sharp(picture)
    .resize(Math.round(image.width * PHONE_DENSITY))
    .toBuffer();
  const frame = { left: 0, top: 0, width: 2 * PHONE_WIDTH, height: height + 2 * GUTTER };
  const cards = [LIGHT, DARK].map(({ card, ink }, index) => {
    const layers = [
      element("rect", { x: -GUTTER, y: -GUTTER, width: PHONE_WIDTH, height: "100%", fill: card }),
      element("image", { ...image, href: `data:image/png;base64,${art.toString("base64")}` }),
      ...pins.map(({ pin, dot }) => stroked(pathData([[pin, dot]]), ink, 0.8, 0.75) + dotAt(dot)),
      ...pins.flatMap(({ pin: { x, y }, number }) => [
        element("circle", { cx: x, cy: y, r: 14, fill: card, stroke: ink }),
        text(number, { x, y: y + 4.5, fill: ink, "font-size": 13, "text-anchor": "middle" }),
      ]),
    ];
    const transform = `translate(${index * PHONE_WIDTH + GUTTER} ${GUTTER})`;
    return element("g", { transform }, layers.join(""));
  });
  return sharp(sheet(cards, frame, PHONE_DENSITY));
}
