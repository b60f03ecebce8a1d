import { ERECTILE } from "../female/tissues";
import { part, stipple, strokes, TISSUES, wash, zone } from "../kit";
import type { Area, Figure, Tones } from "../kit";

const SPONGY: Tones = { light: "#f0aeb0", base: "#e08d96", shade: "#b0566a", ink: "#80394b" };

const erectileBody = (name: string, area: Area, tones: Tones, inside: Figure = []): Figure =>
  part(name, area, tones, {
    rim: 7,
    outline: 1.3,
    inside: [stipple(area, tones, { size: 7, opacity: 0.6 }), inside],
  });

const CAVERNOUS_BODY = `296,530! 250,504 196,488 138,494 88,530 62,590 56,660 58,714 74,734 92,716
  96,660 102,600 124,558 164,536 214,534 262,536`;

const SPONGY_BODY = `366,560 346,538 306,536 262,540 214,537 165,539 126,560 105,600 99,660 95,718
  75,738 56,722 46,724 46,748 62,778 92,794 118,784 132,754 130,722 131,664 136,612 150,584 178,572 220,576
  270,588 320,594 354,586`;

const GLANS = "40,720! 75,738! 136,730! 136,800! 40,800!";

/** The cleft between the foreskin and the glans. */
const PREPUTIAL_SAC = "50,716 42,726 43,750 60,781 92,798 120,787 135,756 135,730";

export const penis = [
  strokes([PREPUTIAL_SAC], TISSUES.skin.ink, { width: 4 }),
  strokes([PREPUTIAL_SAC], TISSUES.membrane.light, { width: 2 }),
  part("tunicaAlbuginea", CAVERNOUS_BODY, "ligament", { outline: 4.5 }),
  part(
    "tunicaAlbuginea",
    CAVERNOUS_BODY,
    { ...TISSUES.ligament, ink: TISSUES.ligament.light },
    { outline: 3.6 },
  ),
  erectileBody(
    "corpusCavernosum",
    CAVERNOUS_BODY,
    ERECTILE,
    strokes(["270,520 200,508 140,516 96,556 78,620 74,706"], TISSUES.artery.shade, { width: 2 }),
  ),
  erectileBody("corpusSpongiosum", SPONGY_BODY, SPONGY, [
    wash(GLANS, SPONGY.light, { blur: 3, opacity: 0.6 }),
    zone("glans", GLANS),
  ]),
];
