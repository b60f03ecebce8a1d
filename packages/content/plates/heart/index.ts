import type { Plate } from "../kit";
import { auricles, leftHeart, rightHeart, wall } from "./chambers";
import { labels } from "./labels";
import { aorticValve, mitralValve, pulmonaryValve, tricuspidValve } from "./valves";
import { behindTheHeart, greatVessels } from "./vessels";

export const plate: Plate = {
  order: 1,
  name: { de: "Herz", en: "Heart", ar: "القلب" },
  height: 980,
  drawing: [
    behindTheHeart,
    greatVessels,
    auricles,
    wall,
    leftHeart,
    mitralValve,
    aorticValve,
    rightHeart,
    tricuspidValve,
    pulmonaryValve,
  ],
  labels,
  facts: [
    "The heart is opened from the front, with the patient's right on the viewer's left.",
    "The arch gives off the brachiocephalic trunk, the left carotid and the left subclavian artery.",
    "The pulmonary trunk crosses in front of the aortic root, which runs on behind it.",
    "The right pulmonary artery passes behind the ascending aorta and the superior vena cava.",
    "The left pulmonary artery passes in front of the descending aorta.",
    "Pulmonary arteries are blue, and the two pulmonary veins of each side are red.",
    "From the top, the valves lie in the order pulmonary, aortic, mitral, tricuspid.",
    "The tricuspid valve has three leaflets and papillary muscles, and the mitral valve two.",
    "The aortic and the pulmonary valve have three cusps each, and no cords.",
    "The left ventricle has the thickest wall, which thins at the apex that it alone forms.",
    "The right auricle overlaps the ascending aorta, and the left one flanks the pulmonary trunk.",
  ],
};
