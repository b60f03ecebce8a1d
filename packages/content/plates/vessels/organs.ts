import {
  clipped,
  faded,
  highlight,
  mirrored,
  oval,
  paired,
  part,
  placed,
  scalloped,
  shadow,
  strokes,
  TISSUES,
  tubes,
  wash,
} from "../kit";

const kidney = part(
  "kidney",
  "298,474 281,482 271,508 272,538 286,555 302,549 305,532 299,517 306,502 309,484",
  "kidney",
  { rim: 7, lift: 3, outline: 1.2 },
);

export const kidneys = [kidney, placed({ y: -12 }, mirrored(kidney))];

const PATELLA = "305,944 290,948 286,962 295,978 305,984 315,978 324,962 320,948";

/** They show that the popliteal vessels pass behind the knee. */
export const kneecaps = paired([
  wash(PATELLA, TISSUES.bone.light, { opacity: 0.5, blur: 0.5 }),
  strokes([`${PATELLA} 305,944`], TISSUES.bone.ink, { width: 1, opacity: 0.7 }),
]);

export const pulmonaryArteries = tubes("vein", {
  pulmonaryTrunk: ["367,380,26 374,354,21 380,340,18"],
  leftPulmonaryArtery: ["380,340,16 398,334,14 418,337,13!"],
  rightPulmonaryArtery: ["380,339,15 360,336,14 298,340,13!"],
});

const CORONARY_GROOVES = [
  "350,356,4 339,378,3.5 338,402,3 344,420,2",
  "388,354,4 396,380,3.5 404,406,2.5 408,434,1.5",
];
const CORONARY_BRANCHES = [
  "393,372,2.5 408,384,2 421,408,1",
  "338,400,2.5 360,411,2 386,417,1",
  "398,388,2 388,398,1.5 384,406,1",
];

export const heart = [
  part(
    "heart",
    "319,356 310,380 314,404 330,417 360,427 398,434 422,431 429,413 419,380 398,352 372,348 352,358 338,352",
    "muscle",
    {
      rim: 9,
      lift: 4,
      outline: 1.2,
      inside: [
        shadow(oval(330, 392, 8, 28), { blur: 4 }),
        highlight(oval(366, 388, 14, 16), { opacity: 0.25 }),
        strokes(CORONARY_GROOVES, TISSUES.fat.base, { width: 8, blur: 1.5, opacity: 0.85 }),
        tubes("artery", { coronaryArteries: [...CORONARY_GROOVES, ...CORONARY_BRANCHES] }),
      ],
    },
  ),
  faded(
    "338,364",
    "322,378",
    part("rightAuricle", scalloped("320,364 336,350 354,352 348,366 332,384", 8, 1.6), "muscle", {
      rim: 3,
      outline: 1,
    }),
  ),
  part("leftAuricle", scalloped("386,350 400,347 410,360 404,369 393,362", 8, 1.6), "muscle", {
    rim: 3,
    outline: 1,
  }),
  // The trunk lies in front of the aorta, which hides the right branch.
  faded(
    "373,362",
    "369,378",
    clipped("365,320! 430,320! 430,390! 348,390! 365,344!", pulmonaryArteries),
  ),
];
