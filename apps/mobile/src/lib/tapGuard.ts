/** Gives a runner that drops work while earlier work is under way, so a double tap acts once. */
export function createTapGuard(): (work: () => Promise<void>) => Promise<void> {
  let isBusy = false;
  return async (work) => {
    if (isBusy) return;
    isBusy = true;
    try {
      await work();
    } finally {
      isBusy = false;
    }
  };
}
