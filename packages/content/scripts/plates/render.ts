import { mkdir, rm, writeFile } from "node:fs/promises";
import type { AnatomySystem } from "@wortvisite/shared";
import sharp from "sharp";
import { TERMS } from "../../src/terms";
import { faultsOf } from "./faults";
import { paint } from "./raster";
import { loadPlates } from "./sources";
import { survey } from "./survey";

const OUTPUT = new URL("../../anatomy/", import.meta.url);
/** A phone shows at most 256 × 480 points of art, at 3 pixels a point and a 2× zoom. */
const FULL = { width: 1536, height: 2880 };
const THUMBNAIL = { width: 420, height: 420, fit: "inside" } as const;
const WEBP = { quality: 84, smartSubsample: true };

const thumbnailOf = ({ id }: AnatomySystem) => `${id}-thumbnail.webp`;

const oneRecordALine = (records: readonly object[]) =>
  `[\n${records.map((record) => JSON.stringify(record)).join(",\n")}\n]\n`;

function imageModule(systems: readonly AnatomySystem[]): string {
  const imports = systems.flatMap((system) => [
    `import ${system.id} from "./images/${system.imageAsset}";`,
    `import ${system.id}Thumbnail from "./images/${thumbnailOf(system)}";`,
  ]);
  const entries = systems.map(
    ({ id, imageAsset }) => `  "${imageAsset}": { full: ${id}, thumbnail: ${id}Thumbnail },`,
  );
  return [
    "// Written by `npm run content:plates`.",
    '/// <reference types="./webp.d.ts" />',
    ...imports,
    "",
    "export const PLATE_IMAGES: Record<string, { full: number; thumbnail: number }> = {",
    ...entries,
    "};\n",
  ].join("\n");
}

const files = new Map<string, Buffer | string>();
const surveys = [];
for (const plate of await loadPlates()) {
  const surveyed = await survey(plate);
  const { frame, system } = surveyed;
  const scale = Math.min(FULL.width / frame.width, FULL.height / frame.height);
  const image = sharp(await paint(plate, frame, scale)).webp(WEBP);
  files.set(`images/${system.imageAsset}`, await image.toBuffer());
  files.set(`images/${thumbnailOf(system)}`, await image.resize(THUMBNAIL).toBuffer());
  surveys.push(surveyed);
}

const systems = surveys.map(({ system }) => system);
const labels = surveys.flatMap((surveyed) => surveyed.labels);
files.set("systems.json", oneRecordALine(systems));
files.set("labels.json", oneRecordALine(labels));
files.set("images.ts", imageModule(systems));

await rm(new URL("images", OUTPUT), { recursive: true, force: true });
await mkdir(new URL("images", OUTPUT));
for (const [name, content] of files) await writeFile(new URL(name, OUTPUT), content);

const faults = surveys.flatMap((surveyed) =>
  faultsOf(surveyed, TERMS).map((fault) => `${surveyed.system.id}: ${fault}`),
);
for (const fault of faults) console.log(fault);
console.log(`${systems.length} plates, ${labels.length} labels, ${faults.length} faults`);
process.exitCode = faults.length === 0 ? 0 : 1;
