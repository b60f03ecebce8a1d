import idHistory from "../ids.json";
import { checkCollection, describeFault } from "../src/checks";
import { TERMS } from "../src/terms";

const faults = checkCollection(TERMS, idHistory);
for (const fault of faults) console.log(describeFault(fault));
console.log(`${TERMS.length} terms, ${faults.length} faults`);
process.exitCode = faults.length === 0 ? 0 : 1;
