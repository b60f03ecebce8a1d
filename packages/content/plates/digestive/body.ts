import { faded, part, placed, readPoints, rungs, strokes, TISSUES, tubes } from "../kit";
import { skullAndSpine } from "../airways/body";
import { noseAndThroat, PROFILE } from "../airways/head";

const HEAD = { x: 84, y: -96, scale: 0.72 };

const profile = readPoints(PROFILE).map((point) => ({
  ...point,
  x: HEAD.x + point.x * HEAD.scale,
  y: HEAD.y + point.y * HEAD.scale,
}));

const TRUNK = `452,350 530,380 620,404 664,460 656,580 642,720 630,880 644,1030 668,1170 672,1350!
  48,1350! 52,1170 80,1030 96,880 82,720 64,580 56,460 100,404 190,380 276,354`;

const silhouette = part("body", [...profile, ...readPoints(TRUNK)], "backdrop", { rim: 16 });

export const body = faded("360,44", "360,4", [
  faded("360,1300", "360,1346", silhouette),
  placed(HEAD, [skullAndSpine, noseAndThroat]),
]);

const TRACHEA = "354,614,44! 350,660,42 340,730,42";

export const trachea = placed(
  HEAD,
  faded(
    "350,660",
    "344,724",
    tubes(
      "cartilage",
      { trachea: [TRACHEA] },
      { inside: strokes(rungs(TRACHEA, 9), TISSUES.cartilage.shade, { width: 3 }) },
    ),
  ),
);
