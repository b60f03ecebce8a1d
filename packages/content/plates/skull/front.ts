import {
  highlight,
  oval,
  paired,
  part,
  readPoints,
  shadow,
  strokes,
  symmetric,
  TISSUES,
  tube,
  wash,
  zone,
} from "../kit";
import type { Figure, Tones } from "../kit";
import { dusk, foramen, inlay, ridge, serrated } from "./bones";
import type { SkullBone } from "./bones";
import { crowns, rootFurrows } from "./teeth";
import type { Quadrant } from "./teeth";

type Tinting = (bone: SkullBone) => Tones;

const { hollow } = TISSUES;

const VAULT = symmetric(
  "360,12 405,15 456,28 526,70 571,140 586,217 581,287 568,345 562,396 555,441 542,466 520,447 360,447",
);
const FACE_HALF = `533,281 539,300 544,332 552,358 566,374 570,393 555,412 536,433 507,449 482,455 467,476 464,511! 437,521 398,527 360,527`;
const CORONAL_SUTURE = serrated("360,34 437,44 501,86 536,146 546,210 539,255", 2);
const MANDIBLE = symmetric(
  `360,562 405,559 443,550 466,534! 478,521 488,489 491,428! 542,402! 536,447 525,495 520,543 514,578 491,604 456,633 418,660 389,666 360,665`,
);
const ORBIT =
  "397,316 405,287 427,274 462,274 501,284 518,306 522,342 514,372 485,383 443,374 410,358";
const NASAL_APERTURE = symmetric("360,353 374,361 389,393 400,428 395,452 376,460 360,455!");

const UPPER_TEETH: Quadrant = {
  bite: "360,550 405,547 440,541 466,527",
  widths: [8.5, 6.4, 5.8, 4, 3.4, 3.2, 2.2, 1.4],
  rise: -35,
};
const LOWER_TEETH: Quadrant = {
  bite: "360,546 405,545 440,539 466,526",
  widths: [5.3, 5.7, 6.2, 5, 4.2, 4, 2.8, 1.8],
  rise: 31,
};

export const SILHOUETTE = [VAULT, MANDIBLE, symmetric(`360,281 ${FACE_HALF}`)];

const temples = (tint: Tinting) =>
  part("parietalBone", VAULT, tint("parietalBone"), {
    outline: 2,
    rim: 16,
    inside: [
      strokes([serrated("360,9 360,41", 3)], tint("parietalBone").ink),
      paired([
        inlay("sphenoidBone", tint("sphenoidBone"), "520,236! 546,239 571,236! 571,396! 520,396!"),
        inlay(
          "temporalBone",
          tint("temporalBone"),
          "597,198! 571,223 558,262 558,313 549,358 507,428! 507,492! 603,492!",
        ),
        dusk(tube("542,210,6 542,294,29 552,370,35 539,454,32"), 0.35, 7),
      ]),
    ],
  });

const obliqueLine = ridge("498,479 491,537 472,582 440,617", 6);
const mentalForamen = foramen(oval(440, 604, 4, 3, -30));

const mandible = part("mandible", MANDIBLE, "bone", {
  outline: 2,
  rim: 15,
  lift: 6,
  inside: [
    paired([
      dusk("485,428 546,415 526,492 501,543 472,569 466,543", 0.26, 8),
      rootFurrows(LOWER_TEETH),
      obliqueLine,
      dusk(oval(389, 610, 29, 10), 0.18, 6),
      mentalForamen,
    ]),
    highlight("360,610 379,633 405,652 360,658 315,652 341,633", { opacity: 0.6, blur: 8 }),
    zone("chin", oval(360, 642, 42, 19)),
  ],
});

const orbitalFissures = [
  foramen(tube("448,335,12 458,319,7 475,305,2")),
  foramen(tube("450,345,3 472,351,6 491,361,8")),
];
const opticCanal = foramen(oval(438, 319, 4, 5));

const orbit = (tint: Tinting) =>
  part(
    "orbit",
    ORBIT,
    { ...tint("frontalBone"), ink: hollow.base },
    {
      inside: [
        inlay("maxilla", tint("maxilla"), "386,303! 456,332! 520,345! 520,396! 386,396!"),
        inlay(
          "zygomaticBone",
          tint("zygomaticBone"),
          "488,303! 533,294! 533,396! 456,396! 466,367 482,351",
        ),
        inlay(
          "ethmoidBone",
          tint("plainBone"),
          "411,303! 424,308 437,313! 446,342! 430,345 418,351!",
        ),
        inlay(
          "lacrimalBone",
          tint("plainBone"),
          "402,305! 413,303! 414,326 421,351! 410,351 402,329",
        ),
        inlay(
          "sphenoidBone",
          tint("sphenoidBone"),
          serrated("427,313 456,300 491,297", 1.5),
          serrated("494,300 498,326 485,354", 1.5),
          "446,345! 434,332",
        ),
        dusk(ORBIT, 0.26, 0),
        wash(oval(453, 319, 54, 42), hollow.shade, { opacity: 0.62, blur: 13 }),
        shadow(tube("395,319,10 421,281,32 469,274,38 514,300,26 526,345,10"), { opacity: 0.55 }),
        orbitalFissures,
        opticCanal,
        zone("orbit", ORBIT),
      ],
    },
  );

const nasalCavity = part("nasalCavity", NASAL_APERTURE, "hollow", {
  flat: "shade",
  inside: [
    paired([
      part("nasalConcha", "386,374 374,383 370,404 377,412 384,404 395,402", "boneFar", {
        rim: 4,
        outline: 0.8,
      }),
      part("nasalConcha", "402,412 382,418 373,436 379,449 389,441 405,438", "boneFar", {
        rim: 4,
        outline: 0.8,
      }),
    ]),
    wash(NASAL_APERTURE, hollow.shade, { opacity: 0.3 }),
    part("nasalSeptum", tube("360,345,11 360,390,9 360,428,10 360,460,16"), "bone", {
      rim: 3,
      outline: 0.8,
    }),
    dusk(oval(360, 354, 29, 16), 0.6, 5),
  ],
});

const temporalLine = [
  dusk("526,268 526,217 539,166 558,204 546,274", 0.14, 5),
  ridge("533,294 522,258 522,214 533,159", 4),
];
const browRidge = ridge("379,262 411,250 456,249 498,262", 11);
const frontalEminence = highlight(oval(434, 153, 48, 51), { opacity: 0.45, blur: 18 });
const canineFossa = dusk(oval(446, 438, 22, 35, 20), 0.22, 12);
const infraorbitalMargin = ridge("411,367 443,383 482,391 514,380", 5);
const infraorbitalForamen = foramen(oval(443, 406, 4, 5, 30));
const supraorbitalForamen = foramen(oval(437, 266, 4, 3));

function face(tint: Tinting): Figure {
  const outline = symmetric([...CORONAL_SUTURE, ...readPoints(FACE_HALF)]);
  return part(
    "frontalBone",
    outline,
    { ...tint("frontalBone"), ink: hollow.light },
    {
      rim: 4,
      inside: [
        part(
          "maxilla",
          symmetric("360,290 379,292 398,300! 507,332! 539,556! 360,556"),
          tint("maxilla"),
          { outline: 1.3 },
        ),
        strokes(["360,457 360,524"], tint("maxilla").ink, { width: 1.3 }),
        paired([
          inlay(
            "zygomaticBone",
            tint("zygomaticBone"),
            serrated("510,303 546,294", 1.5),
            "590,332! 590,460!",
            serrated("504,457 491,422 469,396 453,370", 1.5),
          ),
          inlay(
            "nasalBone",
            tint("nasalBone"),
            "360,286! 370,286 378,290! 376,316 380,345 386,377! 360,364!",
          ),
          dusk(tube("456,44,13 520,108,38 542,191,42 536,268,19"), 0.18, 12),
          temporalLine,
          browRidge,
          frontalEminence,
          highlight(oval(526, 393, 29, 13, -35), { opacity: 0.4 }),
          canineFossa,
          dusk(tube("571,402,16 536,444,22 485,457,22 466,486,22 462,518,22"), 0.26, 6),
          dusk(tube("392,306,10 395,351,13 411,390,13"), 0.14, 4),
          infraorbitalMargin,
          rootFurrows(UPPER_TEETH),
          infraorbitalForamen,
          supraorbitalForamen,
        ]),
      ],
    },
  );
}

export const frontView = (tint: Tinting): Figure => [
  temples(tint),
  part("skullBase", symmetric("360,428 501,428! 494,543! 360,575"), "hollow", { flat: "base" }),
  mandible,
  face(tint),
  paired(orbit(tint)),
  nasalCavity,
  paired(crowns(LOWER_TEETH)),
  paired(crowns(UPPER_TEETH)),
];
