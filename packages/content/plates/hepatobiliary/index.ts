import type { Plate } from "../kit";
import { biliaryTract, ductsInThePancreas, intrahepaticDucts } from "./ducts";
import { duodenum, papillae } from "./duodenum";
import { labels } from "./labels";
import { front, ligaments, underside } from "./liver";
import { lowerEdgeOfNeck, pancreas, spleen } from "./pancreas";
import {
  celiacBranches,
  celiacTrunk,
  cysticArtery,
  greatVessels,
  mesentericVessels,
  portalVein,
} from "./vessels";

export const plate: Plate = {
  order: 5,
  name: {
    de: "Leber, Gallenwege und Pankreas",
    en: "Liver, bile ducts and pancreas",
    ar: "الكبد والقنوات الصفراوية والبنكرياس",
  },
  height: 1190,
  drawing: [
    greatVessels,
    underside,
    spleen,
    portalVein,
    celiacTrunk,
    celiacBranches,
    biliaryTract,
    cysticArtery,
    front,
    intrahepaticDucts,
    ligaments,
    pancreas,
    ductsInThePancreas,
    duodenum,
    papillae,
    mesentericVessels,
    lowerEdgeOfNeck,
  ],
  labels,
  facts: [
    "The view is from the front, with the stomach removed and the liver's lower edge raised.",
    "The falciform ligament parts the large right lobe from the left, and ends in the round one.",
    "Two hepatic ducts form the common one, which the cystic duct joins to form the bile duct.",
    "The bile duct lies on the patient's right, the artery on the left, the portal vein behind.",
    "The right hepatic artery passes behind the common hepatic duct and feeds the gallbladder.",
    "The bile duct passes behind the upper duodenum and meets the pancreatic duct at the papilla.",
    "The minor papilla lies above the major one, in the medial wall of the descending duodenum.",
    "The pancreas has its head in the duodenal curve and its tail at the hilum of the spleen.",
    "The celiac trunk has three branches, and the splenic artery winds along above the pancreas.",
    "The mesenteric vessels pass behind the neck, then over the uncinate process and the duodenum.",
    "The vena cava lies right of the aorta, and the mesenteric vein right of its artery.",
  ],
};
