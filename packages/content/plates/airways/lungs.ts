import { highlight, lobules, oval, part, strokes, TISSUES, zone } from "../kit";
import type { Figure, Tones } from "../kit";

const RIGHT_LUNG = `254,664 208,684 156,748 116,840 91,950 80,1060 82,1150! 122,1116 186,1088
  250,1082 296,1090! 292,1030 296,960 300,900 298,840 308,770 302,706 284,673`;

const LEFT_LUNG = `466,664 512,684 564,748 604,840 629,950 640,1070 638,1168! 600,1136
  546,1114 500,1110 470,1104! 492,1076 494,1030 470,986 438,952 430,900 428,840 414,770 418,706
  436,673`;

const MIDDLE_LOBE: Tones = { ...TISSUES.lung, light: "#fbd9cd", base: "#f2b6aa" };
const LOWER_LOBE: Tones = { ...TISSUES.lung, light: "#efb7bf", base: "#df98a6" };

const lobe = (name: string, outline: string, tones: Tones): Figure =>
  part(name, outline, tones, {
    rim: 9,
    lift: 8,
    outline: 2,
    inside: lobules(outline, tones, { size: 17, opacity: 0.22 }),
  });

/** The lobes overreach the lung, whose outline trims them and whose edge is shaded over them. */
function lung(outline: string, lobes: Figure): Figure {
  const edge = strokes([outline], TISSUES.lung.shade, { width: 26, blur: 10, opacity: 0.75 });
  return part("lung", outline, "lung", { outline: 1.8, inside: [lobes, edge] });
}

export const lungs = [
  lung(RIGHT_LUNG, [
    lobe("lowerLobe", "50,880! 260,880! 260,1180! 50,1180!", LOWER_LOBE),
    lobe("middleLobe", "84,910! 330,890! 330,1120! 196,1120! 150,1046 112,976", MIDDLE_LOBE),
    lobe("upperLobe", "60,640! 340,640! 340,922! 250,936 170,944 98,940! 60,860!", TISSUES.lung),
    highlight(oval(196, 770, 26, 76, 30), { blur: 14 }),
    zone("apex", oval(256, 680, 26, 16)),
  ]),
  lung(LEFT_LUNG, [
    lobe("lowerLobe", "480,820! 680,820! 680,1200! 480,1200!", LOWER_LOBE),
    lobe(
      "upperLobe",
      "390,640! 640,640! 624,850! 596,950 556,1044 504,1134! 390,1134!",
      TISSUES.lung,
    ),
    highlight(oval(476, 750, 26, 60, -14), { blur: 14 }),
  ]),
];
