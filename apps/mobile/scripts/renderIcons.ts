import sharp from "sharp";
import { MARK } from "../src/theme/mark";
import { HERO } from "../src/theme/tokens";

/** `markShare` is the mark's part of the width. Android crops adaptive icons and splashes to a disc. */
const ICONS = [
  { name: "icon", pixels: 1024, markShare: 0.72, hasBackground: true },
  { name: "adaptive-icon", pixels: 1024, markShare: 0.5, hasBackground: false },
  { name: "splash", pixels: 1024, markShare: 0.6, hasBackground: false },
  { name: "notification-icon", pixels: 96, markShare: 1, hasBackground: false },
];

function drawIcon({ pixels, markShare, hasBackground }: (typeof ICONS)[number]): string {
  const side = MARK.size / markShare;
  const corner = (MARK.size - side) / 2;
  const frame = `x="${corner}" y="${corner}" width="${side}" height="${side}"`;
  const stops = HERO.gradient.map(
    (color, index) => `<stop offset="${index / 2}" stop-color="${color}"/>`,
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="${corner} ${corner} ${side} ${side}">
    <linearGradient id="hero" x2="1" y2="1">${stops.join("")}</linearGradient>
    <mask id="mark">
      <path d="${MARK.bubble}" fill="white"/>
      <path d="${MARK.pulse}" fill="none" stroke="black" stroke-width="${MARK.pulseWidth}" stroke-linecap="round" stroke-linejoin="round"/>
    </mask>
    ${hasBackground ? `<rect ${frame} fill="url(#hero)"/>` : ""}
    <rect ${frame} fill="white" mask="url(#mark)"/>
  </svg>`;
}

for (const icon of ICONS) {
  // The App Store refuses an icon with an alpha channel.
  void sharp(Buffer.from(drawIcon(icon)))
    .flatten(icon.hasBackground)
    .toFile(`assets/${icon.name}.png`);
}
