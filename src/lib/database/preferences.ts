import type { Sql } from './database';
import { defineTable } from './table';

export interface Preference<Value> {
  read(sql: Sql): Promise<Value>;
  write(sql: Sql, value: Value): Promise<void>;
}

/** One setting, kept as JSON in the encrypted database. */
export function definePreference<Value>(name: string, initial: Value): Preference<Value> {
  const table = defineTable<{ name: string; value: Value }>('preferences', {
    key: 'name',
    json: ['value'],
  });
  return {
    read: async (sql) => (await table.find(sql, name))?.value ?? initial,
    write: (sql, value) => table.put(sql, { name, value }),
  };
}
