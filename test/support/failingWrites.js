/**
 * Makes PostgreSQL refuse to write rows of `table` that meet the SQL `condition`. Resolves to the
 * function that lifts the refusal.
 */
export async function refuseWrites(db, table, condition) {
  await db.query(
    `ALTER TABLE ${table} ADD CONSTRAINT refused CHECK (NOT (${condition})) NOT VALID`,
  );
  return () => db.query(`ALTER TABLE ${table} DROP CONSTRAINT IF EXISTS refused`);
}
