import sharp from "sharp";
import type { Plate } from "../../plates/kit";
import { toSvg } from "../../plates/kit/svg";
import type { Frame, Pass } from "../../plates/kit/svg";

const UNCOMPRESSED = { compressionLevel: 0 };

/** `unlimited`, because a detailed plate outgrows the XML parser's default size. */
export const rasterize = (plate: Plate, pass: Pass, frame: Frame, scale = 1) =>
  sharp(Buffer.from(toSvg(plate.drawing, pass, frame, scale)), { unlimited: true });

/** The finished picture as a PNG, with `scale` pixels to a canvas unit. */
export async function paint(plate: Plate, frame: Frame, scale: number): Promise<Buffer> {
  const layer = (castShadows: boolean) =>
    rasterize(plate, { kind: "picture", castShadows }, frame, scale).png(UNCOMPRESSED);
  // The transparency comes from a pass without shadows, so that none falls on the card.
  const [colors, alpha] = await Promise.all([
    layer(true).removeAlpha().toBuffer(),
    layer(false).extractChannel("alpha").toBuffer(),
  ]);
  return sharp(colors).joinChannel(alpha).png(UNCOMPRESSED).toBuffer();
}
