import { placed } from "../kit";
import type { Plate } from "../kit";
import { labels } from "./labels";
import { lateralView } from "./lateralView";
import { medianSection } from "./medianSection";

export const plate: Plate = {
  order: 13,
  name: { de: "Gehirn", en: "Brain", ar: "الدماغ" },
  height: 1340,
  drawing: [lateralView, placed({ y: 616 }, medianSection)],
  labels,
  facts: [
    "The brain is seen from the left, whole above and halved below, with the forehead on the left.",
    "The central sulcus runs down and forward between two gyri, and parts frontal from parietal lobe.",
    "The temporal lobe lies below the lateral sulcus, and the cerebellum below the occipital lobe.",
    "The corpus callosum has a rostrum, a genu, a trunk and a thick splenium.",
    "The septum is removed, so the lateral ventricle shows between corpus callosum and fornix.",
    "The hypothalamus lies below and in front of the thalamus.",
    "The pituitary stalk leaves between the optic chiasm and the mammillary body.",
    "The pineal gland lies below the splenium and above the two colliculi.",
    "The aqueduct joins the third ventricle to the fourth, which lies between pons and cerebellum.",
    "From the top, the midbrain, the pons and the medulla lead into the spinal cord.",
  ],
};
