// Column names equal record field names. Only the constants below are interpolated into SQL;
// record values are always bound.
import { eggFieldsSchema } from '@/lib/eggs/egg';
import { portableHenSchema } from '@/lib/hens/hen';

export const EGG_COLUMNS = Object.keys(eggFieldsSchema.shape);
export const PORTABLE_HEN_COLUMNS = Object.keys(portableHenSchema.shape);
export const HEN_COLUMNS = [...PORTABLE_HEN_COLUMNS, 'photoUri'];

/** Builds a json_object call over `columns`. `expressions` replaces or adds fields. */
export function buildJsonObjectSql(
  columns: string[],
  expressions: Record<string, string> = {},
): string {
  const fields = { ...Object.fromEntries(columns.map((name) => [name, name])), ...expressions };
  const pairs = Object.entries(fields).map(([name, expression]) => `'${name}', ${expression}`);
  return `json_object(${pairs.join(', ')})`;
}

export const EGG_JSON_SQL = buildJsonObjectSql(EGG_COLUMNS, {
  defects: 'json(defects)',
  defectsNone: `json(iif(defectsNone, 'true', 'false'))`,
});

/**
 * Builds an upsert whose only parameter is a JSON array of records. It uses ON CONFLICT DO UPDATE
 * because INSERT OR REPLACE deletes a hen row and cascades to her eggs. `WHERE true` resolves a
 * grammar ambiguity between a join constraint and the conflict clause. Converting each record to
 * JSONB once halves the time of extracting its fields.
 */
export function buildUpsertSql(table: 'hens' | 'eggs', columns: string[]): string {
  const assignments = columns
    .filter((name) => name !== 'id')
    .map((name) => `${name} = excluded.${name}`);
  return `
    INSERT INTO ${table} (${columns.join(', ')})
    WITH incoming AS MATERIALIZED (SELECT jsonb(value) AS record FROM json_each(?))
    SELECT ${columns.map((name) => `record ->> '${name}'`).join(', ')} FROM incoming WHERE true
    ON CONFLICT (id) DO UPDATE SET ${assignments.join(', ')}`;
}
