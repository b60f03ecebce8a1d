import type { Plate } from "../kit";
import { alveoli } from "./alveoli";
import { silhouette, skullAndSpine } from "./body";
import { bronchialTree, esophagus } from "./bronchi";
import { chestWall, costalPleura, diaphragm, mediastinum, pleuralSacs } from "./chest";
import { noseAndThroat } from "./head";
import { labels } from "./labels";
import { lungs } from "./lungs";

export const plate: Plate = {
  order: 3,
  name: { de: "Atemwege und Lunge", en: "Airways and lungs", ar: "المسالك التنفسية والرئتان" },
  height: 1320,
  drawing: [
    silhouette,
    skullAndSpine,
    noseAndThroat,
    mediastinum,
    esophagus,
    diaphragm,
    chestWall,
    pleuralSacs,
    lungs,
    bronchialTree,
    costalPleura,
    alveoli,
  ],
  labels,
  facts: [
    "The chest is seen from the front; the head is turned to the right and cut in the midline.",
    "The nasal cavity has three conchae, with the frontal sinus above and the sphenoidal behind.",
    "The epiglottis rises behind the tongue, and the larynx lies in front of the esophagus.",
    "The vocal fold lies below the laryngeal ventricle, behind the thyroid cartilage.",
    "The trachea has 16 to 20 rings.",
    "The right main bronchus is shorter, wider and steeper than the left.",
    "The right lung has three lobes and lobar bronchi; the left has two, and the cardiac notch.",
    "The pleural cavity reaches below each lung, between the chest wall and the diaphragm.",
    "The diaphragm's right dome is higher than its left.",
    "In the lens, the bronchiole has no cartilage, its artery is blue and the vein is red.",
  ],
};
