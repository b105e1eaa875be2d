/** Its failure is met when it is awaited, and by nobody if the caller stops before that. */
export function inBackground<Result>(work: Promise<Result>): Promise<Result> {
  work.catch(() => {});
  return work;
}
