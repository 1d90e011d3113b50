import SqliteConnection from 'better-sqlite3';

const LINES_PER_INSERT = 100;

/** Sorts lines of text on disk, in a nameless file that goes when it is closed or the process dies. */
export class DiskSorter {
  private readonly file = new SqliteConnection('');
  private readonly insertMany: SqliteConnection.Statement;
  private pending: string[] = [];

  constructor() {
    this.file.exec(`pragma page_size = 32768; pragma journal_mode = off; pragma temp_store = file; pragma threads = 1;
      create table lines (line text); begin`);
    this.insertMany = this.insertFor(LINES_PER_INSERT);
  }

  add(line: string): void {
    if (this.pending.push(line) < LINES_PER_INSERT) return;
    this.insertMany.run(...this.pending);
    this.pending = [];
  }

  /** Equal lines come once. */
  *sorted(): Generator<string> {
    if (this.pending.length > 0) this.insertFor(this.pending.length).run(this.pending.splice(0));
    let last: string | undefined;
    for (const line of this.file.prepare<[], string>('select line from lines order by line').pluck().iterate()) {
      if (line !== last) yield line;
      last = line;
    }
  }

  close(): void {
    this.file.close();
  }

  private insertFor(count: number): SqliteConnection.Statement {
    return this.file.prepare(`insert into lines values ${Array(count).fill('(?)').join()}`);
  }
}
