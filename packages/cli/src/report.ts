import {
  describeNote,
  formatCount,
  type ImportChange,
  type ImportNote,
  type ImportReport,
} from '@outlet-link/domain';

import { aligned, counted, printable } from './terminal';

function describeChange({ action, key, columns }: ImportChange) {
  const details = columns.map(
    ({ column, from, to }) =>
      `${column} ${JSON.stringify(from)} → ${JSON.stringify(to)}`,
  );
  return [`${action} ${key}`, details.join(', ')].filter(Boolean).join(': ');
}

function listed(lines: string[], total: number, noun: string) {
  const more = total - lines.length;
  return more > 0
    ? [...lines, `… and ${counted(more, `more ${noun}`)}`]
    : lines;
}

const notes = (noun: string, shown: ImportNote[], total: number) =>
  listed(
    shown.map(note => `${noun}: ${describeNote(note)}`),
    total,
    noun,
  );

function summaryOf(kind: string, report: ImportReport, dryRun: boolean) {
  const count = (outcome: 'created' | 'updated' | 'unchanged' | 'refused') =>
    `${formatCount(report[outcome])} ${outcome}`;
  const counts = [count('created'), count('updated'), count('unchanged')];
  if (dryRun) {
    return `Dry run of ${kind}, nothing saved. Would be ${counts.join(', ')}, ${count('refused')}.`;
  }
  return report.errorCount > 0
    ? `Nothing was imported: ${counted(report.errorCount, 'error')} to correct first.`
    : `Imported ${kind}: ${counts.join(', ')}.`;
}

/** Results go to standard output and complaints to standard error. An error fails the command. */
export function printReport(
  kind: string,
  report: ImportReport,
  dryRun: boolean,
): void {
  const { changes, created, updated, passwords } = report;
  const out = (line: string) => console.log(printable(line));
  const complain = (line: string) => console.error(printable(line));

  if (dryRun) {
    listed(changes.map(describeChange), created + updated, 'change').map(out);
  }
  notes('warning', report.warnings, report.warningCount).map(complain);
  notes('error', report.errors, report.errorCount).map(complain);
  const failed = report.errorCount > 0;
  (failed && !dryRun ? complain : out)(summaryOf(kind, report, dryRun));
  if (passwords.length > 0) {
    out('These passwords are shown only now:');
    aligned(passwords.map(({ email, password }) => [email, password])).map(out);
  }
  if (failed) process.exitCode = 1;
}
