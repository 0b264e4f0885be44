import type {
  ImportChange,
  ImportNote,
  ImportReport,
} from '@outlet-link/domain';

const listedAtMost = 100;

/** Gathers an import's report. It counts everything, and lists the first hundred of each sort. */
export class Findings {
  readonly report: ImportReport = {
    created: 0,
    updated: 0,
    unchanged: 0,
    refused: 0,
    changes: [],
    errors: [],
    errorCount: 0,
    warnings: [],
    warningCount: 0,
    passwords: [],
  };

  private readonly refusedPlaces = new Set<number | string>();

  get hasErrors(): boolean {
    return this.report.errorCount > 0;
  }

  isRefused(row: number): boolean {
    return this.refusedPlaces.has(row);
  }

  refuse(note: ImportNote): void {
    if (++this.report.errorCount <= listedAtMost) this.report.errors.push(note);
    const place = note.row ?? note.file;
    if (place) this.report.refused = this.refusedPlaces.add(place).size;
  }

  warn(note: ImportNote): void {
    if (++this.report.warningCount > listedAtMost) return;
    this.report.warnings.push(note);
  }

  /** Counts a row that was accepted, and tells whether it changes anything. */
  accept(change: ImportChange): boolean {
    const { report } = this;
    if (change.action === 'create') report.created++;
    else if (change.columns.length > 0) report.updated++;
    else {
      report.unchanged++;
      return false;
    }
    if (report.changes.length < listedAtMost) report.changes.push(change);
    return true;
  }

  finish(): ImportReport {
    const byRow = (a: ImportNote, b: ImportNote) => (a.row ?? 0) - (b.row ?? 0);
    this.report.errors.sort(byRow);
    this.report.warnings.sort(byRow);
    return this.report;
  }
}
