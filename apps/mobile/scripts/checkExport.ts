// Proves from the source maps that the phone bundles hold none of our stand-ins or tests.
import { readFileSync } from "node:fs";
import { join } from "node:path";
import { z } from "zod";

const PLATFORMS = ["ios", "android"] as const;
const STAND_IN = /(^|\/)(dev|test)\//;

const metadataSchema = z.object({
  fileMetadata: z.record(z.enum(PLATFORMS), z.object({ bundle: z.string() })),
});
const sourceMapSchema = z.object({ sources: z.array(z.string()) });

const [exportFolder = "dist"] = process.argv.slice(2);

function readJson(file: string): unknown {
  return JSON.parse(readFileSync(join(exportFolder, file), "utf8"));
}

const { fileMetadata } = metadataSchema.parse(readJson("metadata.json"));

for (const platform of PLATFORMS) {
  const ours = sourceMapSchema
    .parse(readJson(`${fileMetadata[platform].bundle}.map`))
    .sources.map((source) => source.replaceAll("\\", "/"))
    .filter((source) => !source.includes("node_modules/"));

  if (!ours.some((source) => source.endsWith("src/phoneServices.ts"))) {
    throw new Error(`The ${platform} source map does not list the phone's services`);
  }
  const standIns = ours.filter((source) => STAND_IN.test(source));
  if (standIns.length > 0) throw new Error(`The ${platform} bundle holds ${standIns.join(", ")}`);

  console.log(`${platform}: ${ours.length} of our files, none from dev/ or test/`);
}
