import { runTransaction, selectRow, type SqlConnection } from './sql-connection';

/** Element n upgrades schema version n to n + 1. Append only: never edit a released element. */
export const MIGRATIONS: readonly string[] = [
  `
  CREATE TABLE hens (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 40),
    breed TEXT CHECK (length(breed) <= 40),
    hatchDate TEXT,
    photoUri TEXT,
    notes TEXT NOT NULL CHECK (length(notes) <= 500),
    status TEXT NOT NULL CHECK (status IN ('active', 'retired')),
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL
  ) STRICT;

  CREATE TABLE eggs (
    id TEXT PRIMARY KEY NOT NULL,
    henId TEXT NOT NULL REFERENCES hens (id) ON DELETE CASCADE,
    laidDate TEXT NOT NULL CHECK (length(laidDate) = 10),
    laidTime TEXT,
    colour TEXT,
    colourNote TEXT CHECK (length(colourNote) <= 40),
    shape TEXT,
    weightG REAL CHECK (weightG BETWEEN 20 AND 120),
    texture TEXT,
    defects TEXT NOT NULL,
    defectsNone INTEGER NOT NULL CHECK (defectsNone = 0 OR (defectsNone = 1 AND defects = '[]')),
    defectNote TEXT CHECK (length(defectNote) <= 200),
    thicknessMm REAL CHECK (thicknessMm BETWEEN 0.1 AND 1),
    notes TEXT NOT NULL CHECK (length(notes) <= 500),
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL
  ) STRICT;

  CREATE INDEX eggs_by_hen ON eggs (henId, laidDate);
  CREATE INDEX eggs_by_date ON eggs (laidDate);

  CREATE TABLE settings (key TEXT PRIMARY KEY NOT NULL, value TEXT NOT NULL) STRICT;
  CREATE TABLE preferences (key TEXT PRIMARY KEY NOT NULL, value TEXT NOT NULL) STRICT;
  `,
];

export class NewerDatabaseError extends Error {
  constructor(version: number, supportedVersion: number) {
    super(`Unsupported database user_version ${version}; expected at most ${supportedVersion}`);
    this.name = 'NewerDatabaseError';
  }
}

// foreign_keys is off by default and applies per connection. secure_delete overwrites deleted text.
// page_size applies to a new file only. It halves the reads of the index scan that counts eggs.
const CONNECTION_PRAGMAS = `
  PRAGMA page_size = 8192;
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL;
  PRAGMA foreign_keys = ON;
  PRAGMA secure_delete = ON;
`;

/** Configures `connection` and applies pending migrations. Writes nothing to a newer database. */
export async function prepareDatabase(
  connection: SqlConnection,
  migrations: readonly string[] = MIGRATIONS,
): Promise<void> {
  await connection.execAsync('PRAGMA busy_timeout = 5000');
  const { user_version: version } = await selectRow<{ user_version: number }>(
    connection,
    'PRAGMA user_version',
  );
  if (version > migrations.length) throw new NewerDatabaseError(version, migrations.length);

  await connection.execAsync(CONNECTION_PRAGMAS);
  for (const [index, migration] of migrations.entries()) {
    if (index < version) continue;
    await runTransaction(connection, () =>
      connection.execAsync(`${migration}; PRAGMA user_version = ${index + 1}`),
    );
  }
}
