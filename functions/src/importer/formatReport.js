import { escapeTerminalText } from '../cli/escapeTerminalText.js';
import { getMadridDay } from '../domain/index.js';

function formatSection(heading, lines) {
  return lines.length === 0 ? [] : [`${heading}:`, ...lines.map((line) => `  ${line}`), ''];
}

const formatRowMessage = ({ position, message }) => `${position}: ${message}`;
const formatActivity = ({ id, title, startAt }) => `${getMadridDay(startAt)}  ${title}  (${id})`;

function formatCounts({ created, updated, unchanged, skipped, pruned }, shouldPrune) {
  const rowCounts = `${created} created, ${updated} updated, ${unchanged} unchanged, ${skipped} skipped`;
  return shouldPrune ? `${rowCounts}, ${pruned} unpublished` : rowCounts;
}

/** @param {import('./importAgenda.js').ImportReport} report */
export function formatReport(report, { isDryRun, shouldPrune }) {
  const missingHeading = `No longer in the file${shouldPrune ? '' : ' (--prune unpublishes them)'}`;
  const summaryHeading = isDryRun ? 'Dry run, nothing written' : 'Imported';
  return [
    ...formatSection('Warnings', report.warnings.map(formatRowMessage)),
    ...formatSection('Skipped', report.skippedRows.map(formatRowMessage)),
    ...formatSection(missingHeading, report.missingActivities.map(formatActivity)),
    ...(report.pastCount > 0 ? [`Already ended, so not in search: ${report.pastCount}.`] : []),
    `${summaryHeading}: ${formatCounts(report.counts, shouldPrune)}.`,
  ]
    .map(escapeTerminalText)
    .join('\n');
}

/** The escapes of escapeTerminalText are valid in JSON strings. */
export function formatReportAsJson(report) {
  return JSON.stringify(report, null, 2).split('\n').map(escapeTerminalText).join('\n');
}
