/** Tables are built as their modules load, so a process keeps to one kind of database. */
export const DIALECT = process.env.DATABASE_URL ? 'postgresql' : 'sqlite';
