import { existsSync } from 'node:fs';
import { dirname, join } from 'node:path';
import Sqlite from 'better-sqlite3';
import {
  Kysely,
  PostgresDialect,
  SqliteAdapter,
  SqliteDialect,
  type Dialect,
  type DialectAdapter,
  type SqliteDatabase,
} from 'kysely';
import pg from 'pg';
import { makeFolder } from '../disk';
import type { Settings } from '../settings';
import { migrate } from './migrate';
import type { Database, Tables } from './tables';

/** SQLite can roll a schema change back, so a migration that is cut short leaves nothing half made. */
class AtomicMigrations extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

class EmbeddedDialect extends SqliteDialect {
  override createAdapter(): DialectAdapter {
    return new AtomicMigrations();
  }
}

/** Values always travel as parameters, so there are few distinct statements, and each is compiled once. */
function reusingStatements(connection: Sqlite.Database): SqliteDatabase {
  const statements = new Map<string, Sqlite.Statement>();
  return {
    prepare(text) {
      const statement = statements.get(text) ?? connection.prepare(text);
      statements.set(text, statement);
      return statement;
    },
    close: () => connection.close(),
    get inTransaction() {
      return connection.inTransaction;
    },
  };
}

async function openDurably(file: string): Promise<SqliteDatabase> {
  await makeFolder(dirname(file));
  const connection = new Sqlite(file);
  // Larger pages take a third off the commit of a large push. The log is folded back every 8 MiB.
  connection.pragma('page_size = 16384');
  connection.pragma('wal_autocheckpoint = 512');
  connection.pragma('journal_mode = WAL');
  connection.pragma('synchronous = FULL');
  // On macOS a plain fsync stops at the drive's cache.
  connection.pragma('fullfsync = ON');
  // A statement of many rows keeps an undo log, which would otherwise spill to a file.
  connection.pragma('temp_store = MEMORY');
  return reusingStatements(connection);
}

function postgresDialect(connectionString: string): Dialect {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({ connectionString, types, connectionTimeoutMillis: 10_000 });
  // A lost connection fails its query and is replaced. With no listener it would also end the process.
  pool.on('error', () => {}).on('connect', (client) => client.on('error', () => {}));
  return new PostgresDialect({ pool });
}

async function open(dialect: Dialect, name: string): Promise<Database> {
  const database = new Kysely<Tables>({ dialect });
  await migrate(database).catch(async (error: NodeJS.ErrnoException) => {
    await database.destroy();
    throw new Error(`Cannot open ${name}: ${error.message || error.code}`, { cause: error });
  });
  return database;
}

export function databaseFile(dataDir: string): string {
  return join(dataDir, 'fleetlog.sqlite');
}

/** For commands that work on a server's data, where a mistyped DATA_DIR must not pass for an empty one. */
export function existingDatabaseFile(dataDir: string): string {
  if (!existsSync(databaseFile(dataDir))) throw new Error(`DATA_DIR (${dataDir}) holds no database.`);
  return databaseFile(dataDir);
}

export function openDatabase({ databaseUrl, dataDir }: Pick<Settings, 'databaseUrl' | 'dataDir'>): Promise<Database> {
  if (databaseUrl) return open(postgresDialect(databaseUrl), 'the database at DATABASE_URL');
  const dialect = new EmbeddedDialect({ database: () => openDurably(databaseFile(dataDir)) });
  return open(dialect, `the database in DATA_DIR (${dataDir})`);
}

export function openMemoryDatabase(): Promise<Database> {
  return open(new EmbeddedDialect({ database: reusingStatements(new Sqlite(':memory:')) }), 'a database in memory');
}
