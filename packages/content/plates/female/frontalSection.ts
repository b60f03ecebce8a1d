import {
  between,
  faded,
  flip,
  highlight,
  lobules,
  mirrored,
  oval,
  paired,
  part,
  placed,
  scalloped,
  section,
  series,
  shift,
  stipple,
  strokes,
  symmetric,
  TISSUES,
  tube,
  tubes,
  wash,
  wavy,
  zone,
} from "../kit";
import { infundibulum } from "./infundibulum";
import { ENDOMETRIUM, OVARY, PERITONEUM } from "./tissues";

const { artery, mucosa, smoothMuscle } = TISSUES;

const TUBE = "286,108,26 236,92,18 186,72,20 134,58,27 82,66,32 48,102,33 42,146,28 54,180,27";
const OVARY_OUTLINE = "98,204 116,176 156,166 196,174 216,194 200,224 160,244 118,236";

const broadLigament = faded(
  "96,250",
  "40,266",
  faded("200,320", "190,372", [
    part(
      "broadLigament",
      "290,110! 186,74 100,62 44,110 30,200 20,390! 340,390! 340,200!",
      PERITONEUM,
      {
        rim: 14,
        outline: 0,
        inside: [
          strokes(
            between("270,170 190,262 60,290", "310,290 240,330 150,380", 5),
            PERITONEUM.shade,
            { width: 4, blur: 3, opacity: 0.4 },
          ),
          strokes(
            [
              wavy("250,124 200,112 140,112 104,130", 1.2, 26),
              "206,112 196,98 198,76",
              "168,110 158,92 160,66",
              "132,114 118,98 112,66",
              "106,134 84,146 50,136",
              "186,110 178,140 170,170",
              "146,111 146,140 140,172",
            ],
            artery.base,
            { width: 1.8, opacity: 0.75 },
          ),
        ],
      },
    ),
  ]),
);

const vessels = [
  faded("52,62", "34,26", [
    tubes("vein", { ovarianVein: [wavy("132,190,8 84,120,9 28,28,9", 2, 50)] }),
    tubes("artery", { ovarianArtery: [wavy("140,184,5 94,116,5 38,24,6", 2, 40)] }),
  ]),
  faded(
    "220,316",
    "170,326",
    tubes("artery", {
      uterineArtery: [
        "166,326,8 230,314,8 278,304,7 298,284,7",
        wavy("298,284,7 284,236,6 254,180,5 246,122,3", 3.5, 32),
        wavy("282,302,5 292,326,4 288,372,2", 2, 24),
      ],
    }),
  ),
];

const uterineTube = [
  tubes("smoothMuscle", { uterineTube: [TUBE] }, { lift: 6, rim: 5 }),
  placed({ x: 50, y: 168 }, infundibulum),
];

const ovarianLigament = tubes(
  "ligament",
  { ovarianLigament: ["204,190,15 236,166,10 274,136,13"] },
  { lift: 4 },
);

const wholeOvary = part("ovary", scalloped(OVARY_OUTLINE, 30, 2.5), OVARY, {
  rim: 14,
  lift: 7,
  inside: [
    lobules(OVARY_OUTLINE, OVARY, { size: 22, opacity: 0.3 }),
    highlight(oval(146, 190, 26, 10, -12), { blur: 4 }),
  ],
});

const follicle = (x: number, y: number, radius: number) =>
  part(
    "follicle",
    oval(x, y, radius),
    { ...TISSUES.fluid, ink: ENDOMETRIUM.base },
    {
      rim: radius / 4,
      outline: 1 + radius / 10,
      inside: part("oocyte", oval(x + radius / 2, y + radius / 2, 1 + radius / 6), "gland", {
        outline: 0.8,
      }),
    },
  );

const cutOvary = part("ovary", flip(OVARY_OUTLINE), OVARY, {
  rim: 5,
  lift: 7,
  inside: [
    stipple(flip(OVARY_OUTLINE), OVARY, { size: 5 }),
    follicle(538, 179, 2.5),
    follicle(550, 177, 3.5),
    follicle(565, 178, 5),
    follicle(584, 180, 6),
    follicle(585, 214, 17),
    part("corpusLuteum", scalloped(oval(534, 203, 17, 15, 30), 9, 3), "nerve", {
      rim: 6,
      outline: 1,
    }),
    part("corpusAlbicans", scalloped(oval(555, 229, 7, 5), 6, 2), "ligament", { outline: 0.7 }),
  ],
});

const VAGINA = symmetric(`360,368 354,373 342,376 326,366 319,344 314,333 308,344 307,384 317,450
  322,532! 360,532`);

const vagina = part("vagina", VAGINA, "mucosa", {
  rim: 14,
  outline: 1.3,
  inside: paired(
    series(9, (_, index) => {
      const fold = shift("310,390,0 324,398,4 342,400,4 359,404,0", 3 * (index % 2), index * 14);
      return [
        wash(tube(shift(fold, 0, 3)), mucosa.shade, { opacity: 0.55 }),
        wash(tube(fold), mucosa.light),
      ];
    }),
  ),
});

const WALL = symmetric(`360,46 316,52 280,70 260,98 259,138 274,186 298,234 311,272 310,304 298,328
  294,384 304,450 310,530! 360,530`);
const LINING = symmetric(
  "360,98 326,96 298,100 280,106! 298,122 316,152 332,200 346,246 346,272 342,306 348,344 353,372! 360,372",
);
const CAVITY = symmetric(
  "360,113 328,111 290,107! 322,130 342,170 353,220 357,256 355,280 351,308 355,344 356,370! 360,370",
);
const TUBE_LUMEN =
  "296,108,4 270,103,4 236,92,5 186,72,8 134,58,14 82,66,19 48,102,20 42,146,15 54,180,14 64,198,24";

const uterus = part("myometrium", WALL, "smoothMuscle", {
  rim: 10,
  lift: 8,
  outline: 1.8,
  inside: [
    paired(
      strokes(
        between(
          "358,55 326,58 290,74 268,130 304,232 320,310 334,364",
          "358,88 300,88 290,128 334,232 336,310 346,364",
          5,
        ),
        smoothMuscle.shade,
        { width: 1.1, opacity: 0.5, dash: "30 6 16 5" },
      ),
    ),
    zone("fundus", oval(360, 66, 40, 20)),
    zone("cervix", "300,268! 420,268! 420,380! 300,380!"),
    part("endometrium", LINING, ENDOMETRIUM, {
      outline: 0.8,
      inside: [
        paired(
          strokes(
            [
              ...between("296,124 322,116", "342,244 360,240", 18),
              ...between("312,94 314,112", "357,94 357,114", 7),
            ],
            ENDOMETRIUM.shade,
            { width: 1.1, opacity: 0.6 },
          ),
        ),
        wash(oval(360, 326, 30, 66), mucosa.base, { blur: 5 }),
        paired(
          strokes(between("342,274 358,284", "342,338 358,348", 9), mucosa.ink, {
            width: 1,
            opacity: 0.6,
          }),
        ),
      ],
    }),
  ],
});

const lumen = [
  faded(
    "660,186",
    "660,206",
    part("tubalLumen", tube(flip(TUBE_LUMEN)), ENDOMETRIUM, {
      outline: 0.8,
      inside: mirrored(
        strokes(
          [-4, 0, 4].map((offset) =>
            wavy(shift(section(TUBE_LUMEN, 0.26, 1), offset, offset), 1.1, 34),
          ),
          mucosa.light,
          { width: 1.3, opacity: 0.8 },
        ),
      ),
    }),
  ),
  wash(tube("424,109,4 450,103,2.5 486,92,0"), TISSUES.lumen.base),
  part("uterineCavity", CAVITY, "lumen", { outline: 0.6 }),
  wash(oval(360, 371, 5, 4), TISSUES.lumen.base, { blur: 2 }),
  zone("externalOs", oval(360, 371, 8)),
];

export const frontalSection = [
  paired([broadLigament, vessels, ovarianLigament]),
  wholeOvary,
  cutOvary,
  paired(uterineTube),
  faded("360,470", "360,520", [uterus, vagina]),
  lumen,
];
