import { sql, type RawBuilder } from 'kysely';

/**
 * The last 48 bits of a team's id, which the teams table keeps unique. The large tables use it in place
 * of the id: their indexes are half the size, and so is what a push has to sync to disk.
 */
export function teamKey(teamId: string): number {
  return parseInt(teamId.slice(-12), 16);
}

/** A list of any length as one parameter. Both databases can list the keys of a JSON object. */
export function anyOf(values: string[]): RawBuilder<string> {
  return sql`(select key from json_each(${`{${values.map((value) => `${JSON.stringify(value)}:0`).join()}}`}))`;
}
