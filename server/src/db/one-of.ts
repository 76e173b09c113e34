import { sql, type RawBuilder } from 'kysely';
import { isPostgres } from './engine';
import type { Db } from './tables';

/**
 * The operator and operand of an IN, as in `where('id', ...oneOf(db, ids))`. The list is one parameter, so the
 * statement is the same for any number of values, none included, and is prepared once.
 */
export function oneOf<Value extends string | number>(
  db: Db,
  values: readonly Value[],
): ['=' | 'in', RawBuilder<Value>] {
  return isPostgres(db)
    ? ['=', sql`any(${values})`]
    : ['in', sql`(select value from json_each(${JSON.stringify(values)}))`];
}
