/** The app's mark on a 48 × 48 grid: a speech bubble whose pulse line spells a W. */
export const MARK = {
  size: 48,
  bubble:
    "M14 6h20a10 10 0 0 1 10 10v11a10 10 0 0 1-10 10H22l-8.4 6.6a1 1 0 0 1-1.6-.8v-6A10 10 0 0 1 4 27V16A10 10 0 0 1 14 6z",
  pulse: "M10 18h5l4 11 5-15 5 15 4-11h5",
  pulseWidth: 3.2,
};
