import { mkdir } from "node:fs/promises";
import { join } from "node:path";
import { TERMS } from "../../src/terms";
import { faultsOf } from "./faults";
import { cropProofs, gridProof, phoneProof } from "./proofs";
import { paint } from "./raster";
import { loadPlate } from "./sources";
import { survey } from "./survey";

const ZOOM = 2.5;

const [id, folder] = process.argv.slice(2);
if (!id || !folder) {
  console.error("Usage: npm run content:plate -- <plate id> <output folder>");
  process.exit(2);
}

const plate = await loadPlate(id);
const surveyed = await survey(plate);
const picture = await paint(plate, surveyed.frame, ZOOM);
const proofs = [
  { name: "whole", image: gridProof(picture, surveyed) },
  { name: "phone", image: await phoneProof(picture, surveyed) },
  ...(await cropProofs(picture)).map((image, index) => ({ name: `crop-${index + 1}`, image })),
];

await mkdir(folder, { recursive: true });
const fileOf = (name: string) => join(folder, `${id}-${name}.png`);
await Promise.all(proofs.map(({ name, image }) => image.toFile(fileOf(name))));
for (const { name } of proofs) console.log(fileOf(name));
for (const fact of plate.facts) console.log(`Check by eye: ${fact}`);

const faults = faultsOf(surveyed, TERMS);
for (const fault of faults) console.log(`Fault: ${fault}`);
console.log(`${surveyed.labels.length} labels, ${faults.length} faults`);
process.exitCode = faults.length === 0 ? 0 : 1;
