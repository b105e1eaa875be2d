/** A page that is out of sight paints nothing. */
const LONGEST_WAIT_MS = 100;

/** Resolves once the frame that is being prepared is on screen, for work that would hold it up. */
export function nextPaint(): Promise<void> {
  return new Promise((resolve) => {
    requestAnimationFrame(() => setTimeout(resolve));
    setTimeout(resolve, LONGEST_WAIT_MS);
  });
}
