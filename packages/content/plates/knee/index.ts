import type { Plate } from "../kit";
import { frontView } from "./front";
import { labels } from "./labels";
import { sagittalSection } from "./section";

export const plate: Plate = {
  order: 8,
  name: { de: "Knie", en: "Knee", ar: "الركبة" },
  height: 1276,
  drawing: [frontView, sagittalSection],
  labels,
  facts: [
    "Above, the bent right knee is seen from the front without its patella, the fibula on the left.",
    "The lateral facet of the femur's patellar surface reaches higher than the medial one.",
    "The anterior cruciate runs from the lateral condyle down and medially, in front of the other.",
    "The posterior cruciate arises from the medial condyle.",
    "The lateral collateral is a cord to the fibular head, and stays clear of its meniscus.",
    "The medial collateral is a longer, broader band to the tibia, and touches its meniscus.",
    "The fibula ends below the joint line, behind the tibia's lateral condyle.",
    "Below, the straight knee is cut just lateral to its midline, with the front on the left.",
    "Quadriceps, its tendon, patella and patellar ligament form one chain to the tibial tuberosity.",
    "The joint cavity rises behind the quadriceps tendon, and the meniscus shows as two wedges.",
    "One bursa lies before the patella, and the fat pad and another behind the patellar ligament.",
    "The gastrocnemius arises above the condyle and passes behind the capsule.",
  ],
};
