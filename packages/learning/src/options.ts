import { shuffled, type Random } from "./chance";

export const OPTION_COUNT = 4;

/** The answer, shuffled among the first candidates that clash with no option before them. */
export function pickOptions<T>(
  answer: T,
  candidates: Iterable<T>,
  clash: (a: T, b: T) => boolean,
  random: Random,
): T[] {
  const options = [answer];
  for (const candidate of candidates) {
    if (!options.some((option) => clash(option, candidate))) options.push(candidate);
    if (options.length === OPTION_COUNT) break;
  }
  return shuffled(options, random);
}
