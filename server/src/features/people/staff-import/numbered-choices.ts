/** Reads "2:a,5:b", which the contract has checked. */
export function readNumbered<Value extends string>(choices = ''): Map<number, Value> {
  return new Map(
    Array.from(choices.matchAll(/(\d+):([^,]+)/g), ([, number, value]) => [
      Number(number),
      value as Value,
    ]),
  );
}
