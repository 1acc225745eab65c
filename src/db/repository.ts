import { getTableConfig, type SQLiteColumn, type SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { SqlSession } from './session';
import type { SqlValue } from '../services/databaseStorage/databaseStorage';

/** Bulk access to one table with an `id` primary key. */
export interface Repository<Row> {
  listAll: (session: SqlSession) => Promise<Row[]>;
  listBy: (session: SqlSession, column: keyof Row & string, values: readonly string[]) => Promise<Row[]>;
  saveAll: (session: SqlSession, rows: readonly Row[]) => Promise<void>;
  deleteAll: (session: SqlSession, ids: readonly string[]) => Promise<void>;
}

function getJsonExpression({ name, dataType }: Pick<SQLiteColumn, 'name' | 'dataType'>): string {
  if (dataType === 'boolean') return `json(iif("${name}", 'true', 'false'))`;
  return dataType === 'json' ? `json("${name}")` : `"${name}"`;
}

/**
 * Rows cross the native boundary as one JSON string per statement, which avoids a conversion per value.
 * Only identifiers from the schema are interpolated; all data is bound as a parameter.
 */
export function createRepository<Table extends SQLiteTable>(table: Table): Repository<Table['$inferSelect']> {
  type Row = Table['$inferSelect'];

  const { name: tableName, columns } = getTableConfig(table);
  const rowExpression = columns.map((column) => `'${column.name}', ${getJsonExpression(column)}`).join(', ');
  const selectSql = `SELECT json_group_array(json_object(${rowExpression})) FROM ${tableName}`;
  const saveSql = `INSERT OR REPLACE INTO ${tableName} (${columns.map(({ name }) => `"${name}"`).join(', ')})
    SELECT ${columns.map(({ name }) => `value ->> '${name}'`).join(', ')} FROM json_each(?)`;
  const inParameterList = 'IN (SELECT value FROM json_each(?))';

  async function selectRows({ connection }: SqlSession, sql: string, parameters: SqlValue[]): Promise<Row[]> {
    const [row] = await connection.executeQuery(sql, parameters);
    return JSON.parse(String(row?.[0])) as Row[];
  }

  return {
    listAll: (session) => selectRows(session, selectSql, []),
    async listBy(session, column, values) {
      if (values.length === 0) return [];
      return selectRows(session, `${selectSql} WHERE "${column}" ${inParameterList}`, [JSON.stringify(values)]);
    },
    async saveAll({ connection }, rows) {
      if (rows.length > 0) await connection.executeQuery(saveSql, [JSON.stringify(rows)]);
    },
    async deleteAll({ connection }, ids) {
      if (ids.length === 0) return;
      await connection.executeQuery(`DELETE FROM ${tableName} WHERE id ${inParameterList}`, [JSON.stringify(ids)]);
    },
  };
}
