import { CONTENT_FOLDER } from "@wortvisite/content/files";
import { withConnection } from "../src/connection";
import { loadContent } from "../src/editorial/load";
import { runCommand } from "./runCommand";

const folder = process.argv[2] ?? CONTENT_FOLDER;

await runCommand((databaseUrl) => withConnection(databaseUrl, (db) => loadContent(db, folder)));
