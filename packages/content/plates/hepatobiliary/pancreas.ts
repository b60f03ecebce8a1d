import {
  clipped,
  highlight,
  lobules,
  oval,
  part,
  scalloped,
  shadow,
  stipple,
  strokes,
  TISSUES,
  tube,
  zone,
} from "../kit";

const GLAND = scalloped(
  `202,646 236,588 304,582 372,604 440,586 510,558 574,528 624,506 654,520 648,566 596,616 530,666
  460,698 396,712 372,718 367,740 394,764 402,812 350,852 264,844 216,796 204,720`,
  18,
  4,
);

export const pancreas = part("pancreaticBody", GLAND, "gland", {
  rim: 20,
  lift: 8,
  inside: [
    lobules(GLAND, "gland", { size: 16, opacity: 0.34 }),
    zone("pancreaticHead", "190,570! 356,570! 356,730! 420,760! 420,870! 190,870!"),
    zone("pancreaticTail", "540,500! 680,480! 680,640! 600,640!"),
  ],
});

/** Drawn again over the mesenteric vessels, which come out from behind it. */
export const lowerEdgeOfNeck = clipped("356,698! 450,674! 444,716! 400,724! 356,724!", pancreas);

const SPLEEN = `610,372 652,368 692,408 710,480 702,552 672,596 644,590 632,550 626,500 610,470
  616,456! 600,450 592,428 602,418! 590,408`;

export const spleen = part("spleen", SPLEEN, "spleen", {
  rim: 18,
  inside: [
    stipple(SPLEEN, "spleen", { size: 7, opacity: 0.3 }),
    shadow(tube("632,430,10 646,480,26 650,540,14"), { blur: 5, opacity: 0.3 }),
    strokes(["630,392 662,440 674,510 666,574"], TISSUES.spleen.light, { width: 6, blur: 3 }),
    highlight(oval(660, 404, 10, 26, -35), { opacity: 0.25 }),
  ],
});
