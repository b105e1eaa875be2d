import { BaseSequencer, type TestSpecification } from 'vitest/node';

/** Short to read and long to run: each goes through every route, or months of data. */
const LONG = /\/test\/(api\/[^/]+|client\/(simulation|slips).*|pay\/properties.*|upgrade\/.*)$/;

/** In a fresh clone Vitest judges a file by its size, and would end on a long one with idle cores. */
export class LongFilesFirst extends BaseSequencer {
  override async sort(files: TestSpecification[]) {
    const rank = ({ moduleId }: TestSpecification) => (LONG.test(moduleId) ? 0 : 1);
    return (await super.sort(files)).sort(
      (a, b) => a.project.name.localeCompare(b.project.name) || rank(a) - rank(b),
    );
  }
}
