import { CONTENT_FOLDER } from "@wortvisite/content/files";
import { withConnection } from "../src/connection";
import { releaseContent } from "../src/editorial/release";
import { runCommand } from "./runCommand";

const folder = process.argv[2] ?? CONTENT_FOLDER;

await runCommand((databaseUrl) => withConnection(databaseUrl, (db) => releaseContent(db, folder)));
