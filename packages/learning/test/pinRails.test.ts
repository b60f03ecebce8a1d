import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { layOutPins } from "../src/pinRails";

const share = fc.integer({ min: 0, max: 1000 }).map((thousandths) => thousandths / 1000);
const plates = fc.record({
  labels: fc.array(fc.record({ x: share, y: share }), { maxLength: 22, size: "max" }),
  aspectRatio: share.map((value) => 0.3 + 1.7 * value),
  width: fc.integer({ min: 288, max: 600 }),
});

const forAnyPlate = (check) =>
  fc.assert(
    fc.property(plates, (plate) => {
      check({ ...plate, ...layOutPins(plate.labels, plate.aspectRatio, plate.width) });
    }),
    { seed: 5, numRuns: 200 },
  );

const pairsOf = (items) => items.flatMap((a, index) => items.slice(index + 1).map((b) => [a, b]));

/** Whether the ends of one leader lie on opposite sides of the other. */
function straddles(leader, { pin, dot }) {
  const side = ({ x, y }) => (dot.x - pin.x) * (y - pin.y) - (dot.y - pin.y) * (x - pin.x);
  return side(leader.pin) * side(leader.dot) < -1e-3;
}

describe("layOutPins", () => {
  it("keeps 44 px targets apart and inside the plate", () => {
    forAnyPlate(({ pins, width, height }) => {
      const centres = pins.map(({ pin }) => pin);
      const margins = centres.flatMap(({ x, y }) => [x, y, width - x, height - y]);
      const gaps = pairsOf(centres).map(([a, b]) =>
        Math.max(Math.abs(a.x - b.x), Math.abs(a.y - b.y)),
      );
      expect(Math.min(...margins)).toBeGreaterThan(21.999);
      expect(Math.min(...gaps)).toBeGreaterThan(43.999);
    });
  });

  it("never lets two leaders cross", () => {
    forAnyPlate(({ pins }) => {
      expect(pairsOf(pins).filter(([a, b]) => straddles(a, b) && straddles(b, a))).toEqual([]);
    });
  });

  it("numbers every label once, down the left rail and then the right", () => {
    forAnyPlate(({ pins, labels }) => {
      const downTheRails = pins.toSorted((a, b) => a.pin.x - b.pin.x || a.pin.y - b.pin.y);
      expect(pins).toEqual(downTheRails);
      expect(pins.map(({ number }) => number)).toEqual(labels.map((_, index) => index + 1));
      expect(new Set(pins.map(({ label }) => label)).size).toBe(labels.length);
    });
  });

  it("ends each leader at its label's spot on the undistorted image", () => {
    forAnyPlate(({ pins, image, aspectRatio }) => {
      expect(image.width / image.height).toBeCloseTo(aspectRatio);
      for (const { label, dot } of pins) {
        expect((dot.x - image.x) / image.width).toBeCloseTo(label.x);
        expect((dot.y - image.y) / image.height).toBeCloseTo(label.y);
      }
    });
  });

  it("fills the room between the discs", () => {
    expect(layOutPins([], 0.8, 328).image).toEqual({ x: 36, y: 0, width: 256, height: 320 });
  });

  it("keeps a tall plate on one screen", () => {
    expect(layOutPins([], 0.4, 328).image).toEqual({ x: 68, y: 0, width: 192, height: 480 });
  });

  it("puts a pin on the nearer rail, level with its dot", () => {
    const [{ pin, dot }] = layOutPins([{ x: 0.9, y: 0.5 }], 1, 328).pins;
    expect(pin).toEqual({ x: 306, y: dot.y });
  });
});
