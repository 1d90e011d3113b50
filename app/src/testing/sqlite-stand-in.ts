import Database from 'better-sqlite3';

const connection = new Database(':memory:');

/** What expo-sqlite's key-value store needs of a database, on a real SQLite that outlives a restart of the app. */
const database = {
  execAsync: async (source: string) => void connection.exec(source),
  runAsync: async (source: string, ...values: unknown[]) => connection.prepare(source).run(...values),
  getFirstAsync: async (source: string, ...values: unknown[]) => connection.prepare(source).get(...values) ?? null,
  getAllAsync: async (source: string, ...values: unknown[]) => connection.prepare(source).all(...values),
  withTransactionAsync: (work: () => Promise<void>) => work(),
};

export const openDatabaseAsync = async () => database;
