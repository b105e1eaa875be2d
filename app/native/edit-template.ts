/** Throws when a newer template has lost the anchor, so that no change is dropped unnoticed. */
export function insertAfter(contents: string, anchor: string, addition: string): string {
  if (!contents.includes(anchor)) throw new Error(`The native template has no "${anchor}".`);
  return contents.includes(addition) ? contents : contents.replace(anchor, () => anchor + addition);
}

export function appendOnce(contents: string, addition: string): string {
  return contents.includes(addition) ? contents : `${contents}\n${addition}`;
}
