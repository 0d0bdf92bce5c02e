import { type Column, type Placeholder, type SQL, sql } from 'drizzle-orm';

import { tags } from './schema';

/** Returns a placeholder for each of `columns`, named by its key. */
export const createPlaceholders = <Key extends string>(
    columns: Record<Key, unknown>,
): Record<Key, Placeholder> =>
    Object.fromEntries(Object.keys(columns).map((key) => [key, sql.placeholder(key)])) as Record<
        Key,
        Placeholder
    >;

/** Selects the names of `tagIds` in their order. Merged tags yield one name. */
export const selectTagNames = (tagIds: Column): SQL<string[]> => {
    // Drizzle omits the table of a selected fragment's own columns, but not of a nested one's.
    const names = sql`
        select ${tags.name} from ${tags} where ${tags.id} = any(${tagIds})
        group by ${tags.name} order by min(array_position(${tagIds}, ${tags.id}))`;
    return sql`case when ${tagIds} = '{}' then '{}' else array(${names}) end`;
};
