export type SqlValue = string | number | null;

export interface SqlConnection {
  /** Runs one or more statements that take no parameters. */
  executeScript: (sql: string) => Promise<void>;
  /** Runs one statement and returns its rows as arrays of column values. */
  executeQuery: (sql: string, parameters?: SqlValue[]) => Promise<unknown[][]>;
  close: () => Promise<void>;
}

export interface DatabaseStorage {
  hasDatabase: (name: string) => Promise<boolean>;
  /** Creates the file if necessary. A wrong `keyHex` makes the first query reject. */
  openDatabase: (name: string, keyHex: string) => Promise<SqlConnection>;
}
