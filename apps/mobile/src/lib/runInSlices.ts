const SLICE_MS = 6;

/** Runs a generator a few milliseconds at a time. Gives undefined if it is aborted first. */
export async function runInSlices<Result>(
  work: Generator<undefined, Result>,
  signal: AbortSignal,
): Promise<Result | undefined> {
  for (;;) {
    await new Promise((resume) => setTimeout(resume));
    if (signal.aborted) return undefined;
    const sliceEnd = performance.now() + SLICE_MS;
    do {
      const step = work.next();
      if (step.done) return step.value;
    } while (performance.now() < sliceEnd);
  }
}
