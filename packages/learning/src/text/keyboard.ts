const KEYBOARDS = [
  ["qwertzuiop", "asdfghjkl", "yxcvbnm"],
  ["qwertyuiop", "asdfghjkl", "zxcvbnm"],
];
const ALIKE_TO_THE_EAR = ["aeiouy", "bp", "dt", "cgkq", "csz", "fvw", "gijy"];

function areNeighbours(rows: string[], a: string, b: string): boolean {
  const rowOf = (key: string) => rows.findIndex((row) => row.includes(key));
  const columnOf = (key: string) => Math.max(...rows.map((row) => row.indexOf(key)));
  return Math.abs(rowOf(a) - rowOf(b)) <= 1 && Math.abs(columnOf(a) - columnOf(b)) <= 1;
}

/** Whether a thumb or an ear may put one letter for the other. */
export function areEasilyMixedUp(a: string, b: string): boolean {
  return (
    ALIKE_TO_THE_EAR.some((letters) => letters.includes(a) && letters.includes(b)) ||
    KEYBOARDS.some((rows) => areNeighbours(rows, a, b))
  );
}
