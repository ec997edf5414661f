import { Migrator, sql, type Migration } from 'kysely';
import { format1 } from './migrations/format-1';
import type { Database } from './tables';

/** Format n is what the first n of these leave behind. Only ever append. */
const FORMATS: Migration[] = [format1];
const FORMAT_TABLE = 'format_versions';

async function storedFormat(database: Database): Promise<number> {
  const { rows } = await sql<{ name: string }>`select name from ${sql.table(FORMAT_TABLE)}`.execute(database);
  return Math.max(0, ...rows.map(({ name }) => Number(name)));
}

export async function migrate(database: Database): Promise<void> {
  const migrations = Object.fromEntries(FORMATS.map((format, index) => [String(index + 1).padStart(4, '0'), format]));
  const { error } = await new Migrator({
    db: database,
    provider: { getMigrations: () => Promise.resolve(migrations) },
    migrationTableName: FORMAT_TABLE,
    migrationLockTableName: `${FORMAT_TABLE}_lock`,
  }).migrateToLatest();
  if (!(error instanceof Error)) return;

  const format = await storedFormat(database).catch(() => 0);
  if (format <= FORMATS.length) throw error;
  throw new Error(`its format is ${format}, and this release reads up to ${FORMATS.length}. Install a newer fleetlog.`);
}
