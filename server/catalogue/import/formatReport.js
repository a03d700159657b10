const MAX_LISTED_CHANGES = 10;

function formatChanges(results, maxLineCount) {
  const lines = results.slice(0, maxLineCount).map(({ rowNumber, status, film, changedFields }) => {
    const fieldList = changedFields ? `: ${changedFields.join(', ')}` : '';
    return `Row ${rowNumber}: ${status} ${film.title} (${film.year})${fieldList}`;
  });
  const omittedCount = results.length - lines.length;
  return omittedCount > 0 ? [...lines, `... and ${omittedCount} more (see --verbose)`] : lines;
}

/**
 * Lists every warning and skipped row, and the first changes unless `isVerbose` asks for all.
 * @param {import('./planImport.js').RowResult[]} results
 */
export function formatReport(results, { isVerbose }) {
  const [added, updated, unchanged, skipped] = ['added', 'updated', 'unchanged', 'skipped'].map(
    (status) => results.filter((result) => result.status === status),
  );
  const maxLineCount = isVerbose ? Infinity : MAX_LISTED_CHANGES;
  return [
    ...formatChanges(added, maxLineCount),
    ...formatChanges(updated, maxLineCount),
    ...results.flatMap(({ rowNumber, warnings }) =>
      warnings.map((warning) => `Row ${rowNumber}: warning: ${warning}`),
    ),
    ...skipped.map(({ rowNumber, reason }) => `Row ${rowNumber}: skipped: ${reason}`),
    `${added.length} added, ${updated.length} updated, ${unchanged.length} unchanged, ${skipped.length} skipped.`,
  ].join('\n');
}
