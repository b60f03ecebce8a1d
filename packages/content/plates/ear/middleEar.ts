import { highlight, merge, oval, part, series, step, strokes, tube, tubes, zone } from "../kit";
import type { Area, Tones } from "../kit";

const AIR_SPACE: Tones = { light: "#d98c8c", base: "#c9767a", shade: "#853f48", ink: "#6f343b" };
const DRUM: Tones = { light: "#f1f1f4", base: "#cfd3df", shade: "#9094ad", ink: "#5d5f78" };
const UMBO = { x: 196, y: 402 };

const AUDITORY_TUBE = "350,480,90 440,548,48 530,624,26 620,712,38 750,860,72";
const TYMPANIC_CAVITY = `130,302! 120,256 116,200 142,160 200,150 250,170 270,220 300,268 350,276 390,340 420,430
  432,486 456,540 440,560 380,548 320,538 264,526 230,490!`;

export const tympanicCavity = [
  part("tubalCartilage", tube("538,630,46 574,666,66 624,712,80 754,858,118"), "cartilage", {
    rim: 8,
    outline: 2,
  }),
  part("lining", merge(TYMPANIC_CAVITY, tube(AUDITORY_TUBE)), AIR_SPACE, {
    rim: 16,
    outline: 2.4,
    inside: [
      highlight(oval(290, 450, 50, 44), { opacity: 0.22, blur: 16 }),
      zone("auditoryTube", tube(AUDITORY_TUBE)),
      zone("tympanicCavity", TYMPANIC_CAVITY),
    ],
  }),
];

export const eardrum = [
  part("tympanicRing", oval(180, 395, 116, 45, 62), "ligament", { lift: 6 }),
  part("eardrum", oval(180, 395, 109, 39, 62), DRUM, {
    rim: 10,
    outline: 0.8,
    inside: [
      strokes(
        series(40, (share) => [UMBO, step(UMBO, share * 360, 130)]),
        DRUM.shade,
        { width: 0.8, opacity: 0.45 },
      ),
      highlight("198,408! 240,456! 228,482!", { opacity: 0.8, blur: 2 }),
    ],
  }),
];

const ossicle = (name: string, area: Area) => part(name, area, "tooth", { rim: 7, lift: 6 });

const MALLEUS = `164,176 186,186 191,212 180,240 173,266 174,300 184,350 201,396 197,408 186,403 166,358 153,322
  138,312 141,301 151,290 152,262 142,232 137,202 146,183`;
const INCUS = `182,190 204,178 228,184 252,194 254,204 238,222 237,254 246,296 255,320 270,322 272,338 254,342
  239,328 224,290 208,254 184,238`;

export const ossicles = [
  part("ovalWindow", oval(362, 321, 13, 37, -4), "cartilage", { flat: "shade" }),
  tubes("ligament", {
    suspensoryLigaments: ["162,156,9 164,180,5", "212,154,8 208,182,5", "123,264,8 154,260,5"],
  }),
  ossicle(
    "stapes",
    merge(
      tube("279,331,20 290,330,17"),
      tube("290,327,10 316,308,9 358,301,9"),
      tube("290,334,10 322,346,9 362,342,9"),
      oval(361, 321, 8, 32, -4),
    ),
  ),
  ossicle("incus", INCUS),
  ossicle("malleus", MALLEUS),
];
