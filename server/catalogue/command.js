import { InvalidArgumentError } from 'commander';
import { FIELDS, findField } from './import/columns.js';
import { formatReport } from './import/formatReport.js';
import { importRows } from './import/importRows.js';
import { readImportFile } from './import/readImportFile.js';

function addMapping(text, mapping = {}) {
  const [, fieldName = '', columnName] = text.match(/^(.+?)=(.*\S.*)$/) ?? [];
  const field = findField(fieldName);
  if (field) return { ...mapping, [field]: columnName };
  throw new InvalidArgumentError(
    `Expected FIELD=COLUMN, where FIELD is one of ${FIELDS.join(', ')}.`,
  );
}

function printProgress(writtenCount, totalCount) {
  console.log(`Writing films: ${writtenCount} of ${totalCount}`);
}

export function registerImportCommand(program, runWithContext) {
  program
    .command('import')
    .description('add and update films from a CSV file or a JSON array')
    .argument('<file>')
    .option('--map <field=column...>', 'read a field from a column with another name', addMapping)
    .option('--verbose', 'list every added and updated film')
    .action(async (filePath, { map: mapping, verbose: isVerbose }) => {
      const { rows, ignoredColumns } = await readImportFile(filePath, mapping);
      console.log(`Rows read from ${filePath}: ${rows.length}`);
      if (ignoredColumns.length > 0) console.log(`Ignored columns: ${ignoredColumns.join(', ')}`);

      await runWithContext(async ({ db }) => {
        const results = await importRows(db, rows, printProgress);
        console.log(formatReport(results, { isVerbose }));
        if (results.every(({ status }) => status === 'skipped')) process.exitCode = 1;
      });
    });
}
