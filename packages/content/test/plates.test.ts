import { fileURLToPath } from "node:url";
import sharp from "sharp";
import { beforeAll, describe, expect, it } from "vitest";
import { PLATE_IMAGES } from "../anatomy/images";
import {
  lobules,
  mirrored,
  oval,
  part,
  pierce,
  stipple,
  translucent,
  tubes,
  wash,
  zone,
} from "../plates/kit";
import { faultsOf } from "../scripts/plates/faults";
import { paint } from "../scripts/plates/raster";
import { loadPlates } from "../scripts/plates/sources";
import { survey } from "../scripts/plates/survey";
import { ANATOMY_LABELS, ANATOMY_SYSTEMS } from "../src/anatomy";
import { TERMS } from "../src/terms";

const plates = await loadPlates();
const labelsOf = (id) => ANATOMY_LABELS.filter(({ systemId }) => systemId === id);

it("ships every plate, each at a place of its own in the list", () => {
  expect(ANATOMY_SYSTEMS.map(({ id }) => id)).toEqual(plates.map(({ id }) => id));
  expect(new Set(plates.map(({ order }) => order)).size).toBe(plates.length);
  expect(Object.keys(PLATE_IMAGES)).toEqual(ANATOMY_SYSTEMS.map(({ imageAsset }) => imageAsset));
});

describe.each(plates)("the plate $id", (plate) => {
  let surveyed;
  beforeAll(async () => {
    surveyed = await survey(plate);
  });

  it("has every pin on the visible part of its own structure", () => {
    const placed = labelsOf(plate.id).filter(surveyed.liesOnItsStructure);
    expect(placed.map(({ de }) => de)).toEqual(Object.values(plate.labels).map(({ de }) => de));
  });

  it("ships the records that its source yields", () => {
    expect(ANATOMY_SYSTEMS).toContainEqual(surveyed.system);
    expect(labelsOf(plate.id)).toEqual(surveyed.labels);
  });

  it("ships an image of the stated shape", async () => {
    const file = new URL(`../anatomy/images/${surveyed.system.imageAsset}`, import.meta.url);
    const { width, height } = await sharp(fileURLToPath(file)).metadata();
    expect(width / height).toBeCloseTo(surveyed.system.aspectRatio, 2);
  });

  it("breaks none of the rules for labels", () => {
    expect(faultsOf(surveyed, TERMS)).toEqual([]);
  });
});

describe("the rules for labels", () => {
  const system = ANATOMY_SYSTEMS.find(({ id }) => id === "heart");
  const [first, second, ...rest] = labelsOf("heart");
  const faults = (labels, terms = []) => faultsOf({ system, labels, unseen: [] }, terms).join();
  const changed = (change) => [{ ...first, ...change }, second, ...rest];

  it.each([
    ["too few labels", rest.slice(0, 11), /11 labels/],
    ["too little Latin", rest.map((label) => ({ ...label, la: null })), /Latin quiz/],
    ["a repeated name", changed({ ar: second.ar }), /share their name in "ar"/],
    ["crowded dots", changed({ x: second.x + 0.02, y: second.y }), /px apart/],
    ["an unknown whole", changed({ partOf: ["heart-liver"] }), /heart-liver/],
  ])("refuse %s", (_, labels, message) => {
    expect(faults(labels)).toMatch(message);
  });

  it.each(["de", "en", "ar"])("refuse another %s than the collection's", (language) => {
    const term = { ...first, type: "term", german: first.la, meaningDe: first.de };
    expect(faults(changed({}), [term])).toBe("");
    expect(faults(changed({ [language]: "other" }), [term])).toMatch(/disagrees/);
  });
});

describe("a drawing", () => {
  const sketch = (...drawing) => ({ ...plates[0], height: 300, drawing, labels: { target: {} } });
  const frame = { left: 0, top: 0, width: 300, height: 300 };
  const target = part("target", oval(150, 150, 100), "bone");

  async function dotOf(...drawing) {
    const { frame, labels } = await survey(sketch(...drawing));
    return { x: frame.left + labels[0].x * frame.width, y: frame.top + labels[0].y * frame.height };
  }

  it("keeps a dot clear of what lies in front, but not of a wash", async () => {
    const cover = oval(120, 150, 90, 120);
    expect((await dotOf(target, part("cover", cover, "fat"))).x).toBeGreaterThan(220);
    expect(await dotOf(target, wash(cover, "#000"))).toEqual({
      x: expect.closeTo(150, -1),
      y: expect.closeTo(150, -1),
    });
  });

  it("keeps a dot out of a hole", async () => {
    const { x, y } = await dotOf(
      part("target", pierce(oval(150, 150, 100), oval(150, 150, 70)), "bone"),
    );
    expect(Math.hypot(x - 150, y - 150)).toBeCloseTo(85, -1);
  });

  it("clips a zone to its part, also when mirrored", async () => {
    const inside = zone("target", oval(340, 150, 130));
    const { x } = await dotOf(mirrored(part("whole", oval(150, 150, 100), "bone", { inside })));
    expect(x).toBeCloseTo(720 - 230, -1);
  });

  it("tells a branch from its trunk", async () => {
    const tree = tubes("artery", {
      trunk: ["100,50,60 100,250,60"],
      target: ["100,150,40 220,150,8"],
    });
    expect((await dotOf(tree)).x).toBeGreaterThan(130);
  });

  it("reports a structure that is hidden", async () => {
    const surveyed = await survey(sketch(target, part("cover", oval(150, 150, 120), "fat")));
    expect(faultsOf(surveyed, []).join()).toMatch(/target is not visible/);
  });

  it("refuses a malformed point", () => {
    expect(() => part("target", "10,10 20;20 30,10", "bone")).toThrow('"20;20" is not a point');
  });

  it("casts no shadow on the card, and keeps the colour of what is translucent", async () => {
    const tones = { light: "#804020", base: "#804020", shade: "#804020", ink: "#804020" };
    const disc = translucent(0.5, part("disc", oval(150, 150, 100), tones, { lift: 20 }));
    const pixels = await sharp(await paint(sketch(disc), frame, 1))
      .raw()
      .toBuffer();
    const at = (x) => [...pixels.subarray((150 * 300 + x) * 4).subarray(0, 4)];
    expect(at(150)).toEqual([0x80, 0x40, 0x20, 0x80].map((value) => expect.closeTo(value, -1)));
    expect(at(256)[3]).toBe(0);
  });

  it("renders the same bytes each time", async () => {
    const area = oval(150, 150, 100);
    const render = () =>
      paint(sketch(target, stipple(area, "bone"), lobules(area, "fat")), frame, 1);
    expect((await render()).equals(await render())).toBe(true);
  });
});
