import { merge, part, placed, TISSUES, zone } from "../kit";
import { frontView, SILHOUETTE } from "../skull/front";

const outline = merge(...SILHOUETTE);

/** The skull's own plate, untinted, with an outline that survives the reduction. */
export const skull = placed({ about: "360,12", x: -360, y: 7, scale: 0.228 }, [
  part("skull", outline, "bone", { outline: 5 }),
  frontView(() => TISSUES.bone),
  zone("skull", outline),
]);
