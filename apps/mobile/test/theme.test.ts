import { describe, expect, it } from "vitest";
import { translucent } from "../src/theme/palette";
import { HERO, SURFACES } from "../src/theme/tokens";
import { TONES } from "../src/theme/tones";

const AA_TEXT = 4.5;
const AA_GRAPHICS = 3;
const ACCENTS = ["primary", "success", "warning", "danger"];
const ON_HERO = ["glass", "glassMuted"];

/** The colour that is seen when `#RRGGBB(AA)` layers lie on each other, the lowest first. */
function blend(layers) {
  return layers
    .map((color) => color.match(/\w\w/g).map((pair) => parseInt(pair, 16) / 255))
    .reduce((below, [red, green, blue, alpha = 1]) =>
      [red, green, blue].map((channel, index) => channel * alpha + below[index] * (1 - alpha)),
    );
}

function luminanceOf(layers) {
  const [red, green, blue] = blend(layers).map((channel) =>
    channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrastOf(ink, ground) {
  const ratio = (luminanceOf([...ground, ink]) + 0.05) / (luminanceOf(ground) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

const expectContrast = (least, ink, ...ground) =>
  expect.soft(contrastOf(ink, ground), `${ink} on ${ground}`).toBeGreaterThanOrEqual(least);

it("measures contrast as WCAG does", () => {
  expect(contrastOf("#000000", ["#FFFFFF"])).toBeCloseTo(21);
  expect(contrastOf("#767676", ["#000000", "#FFFFFFFF"])).toBeCloseTo(4.54);
});

describe.each(["light", "dark"])("in the %s theme", (scheme) => {
  const tones = TONES[scheme];
  const { page, card, fill, track, raised, outline } = SURFACES[scheme];

  it.each(Object.keys(tones).filter((tone) => !ON_HERO.includes(tone)))(
    "%s text is readable on the page, on cards and on its soft fill",
    (tone) => {
      const { main, soft } = tones[tone];
      for (const ground of [[page], [card], [fill], [page, soft], [card, soft]])
        expectContrast(AA_TEXT, main, ...ground);
    },
  );

  it.each(Object.keys(tones))("text on solid %s is readable", (tone) => {
    expectContrast(AA_TEXT, tones[tone].onMain, tones[tone].main);
  });

  it.each(ACCENTS)("plain and muted text is readable in a %s notice or option", (tone) => {
    for (const ground of [page, card]) {
      expectContrast(AA_TEXT, tones.plain.main, ground, tones[tone].soft);
      expectContrast(AA_TEXT, tones.muted.main, ground, tones[tone].soft);
    }
  });

  it.each(ON_HERO)("%s text is readable along the hero's gradient, and on its glass", (tone) => {
    for (const ground of HERO.gradient) {
      expectContrast(AA_TEXT, tones[tone].main, ground, translucent(HERO.glow, HERO.glowOpacity));
      expectContrast(AA_TEXT, tones[tone].main, ground, tones.glass.soft);
    }
  });

  it("both states of a segment are readable", () => {
    expectContrast(AA_TEXT, tones.muted.main, track);
    expectContrast(AA_TEXT, tones.plain.main, raised);
  });

  it("bars stand out from their track, and fields and switches from their ground", () => {
    for (const tone of ACCENTS) expectContrast(AA_GRAPHICS, tones[tone].main, track);
    for (const ground of [page, card]) expectContrast(AA_GRAPHICS, outline, ground);
  });
});
