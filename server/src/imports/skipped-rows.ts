import type { SkippedRowGroup, SkipReason } from './imports.dto.js';

export interface SourceLine {
  lineNumber: number;
  /** The start of the row, for display. */
  text: string;
}

const MAX_EXAMPLE_COUNT = 20;

/** Counts skipped rows by reason, and keeps the first rows of each reason as examples. */
export class SkippedRows {
  private readonly groups = new Map<SkipReason, SkippedRowGroup>();

  add(line: SourceLine, reason: SkipReason): void {
    const group = this.groups.get(reason) ?? { reason, count: 0, examples: [] };
    group.count += 1;
    if (group.examples.length < MAX_EXAMPLE_COUNT) group.examples.push(line);
    this.groups.set(reason, group);
  }

  listGroups(): SkippedRowGroup[] {
    return [...this.groups.values()];
  }
}
