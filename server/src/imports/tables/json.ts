import streamJson from 'stream-json';
import { AppError, isOutage, systemCode } from '../../infra/errors';
import { checkColumnCount } from './header';
import { parsedBatches } from './parse-stream';
import { checkRowCount, unreadable, type ImportFile, type Table, type TableRow } from './table';
import { textOf } from './text';

/** Keys under which a file keeps its list of records. `value` is the RESO Web API's. */
const LIST_KEY = /^(value|sales|listings|properties|homes|comps|records|results|data|rows|items|features|bundle)$/i;
/** Groups whose members are the home's own. Any other keeps its name in front: "office.city". */
const OWN_GROUP = /^(attributes|properties|address|location)\./i;
const GEOJSON_POINT = 'geometry.coordinates';
const MAX_KEY_LENGTH = 200;
const MAX_DEPTH = 32;

interface Token {
  name: string;
  value?: string | boolean | null;
}

/** Null stands for an item of the list that is not an object. */
type FlatRecord = Map<string, string> | null;

/** Turns the parser's tokens into flat records. Numbers stay as written, so a long id loses no digits. */
class RecordCollector {
  readonly finished: FlatRecord[] = [];
  /** For each open container, its current key, or null for an array. */
  private readonly path: (string | null)[] = [];
  /** How many containers stand around a record. */
  private recordDepth = 0;
  private record: FlatRecord = null;

  take({ name, value }: Token): void {
    if (name === 'keyValue') this.path[this.path.length - 1] = String(value);
    else if (name === 'startObject' || name === 'startArray') this.open(name === 'startArray');
    else if (name === 'endObject' || name === 'endArray') this.close(name === 'endArray');
    else if (this.path.length === this.recordDepth) this.finished.push(null);
    else if (this.record) this.keep(this.record, String(value ?? ''));
  }

  private open(isArray: boolean): void {
    const depth = this.path.length;
    if (depth > MAX_DEPTH) throw unreadable('This JSON is nested too deeply to be a list of homes.');
    if (isArray && this.recordDepth === 0 && (depth === 0 || (depth === 1 && LIST_KEY.test(this.path[0] ?? '')))) {
      this.recordDepth = depth + 1;
      this.record = null;
    } else if (depth === this.recordDepth) this.record = isArray ? null : new Map();
    this.path.push(isArray ? null : '');
  }

  private close(isArray: boolean): void {
    this.path.pop();
    if (this.path.length < this.recordDepth) this.recordDepth = 0;
    else if (this.path.length === this.recordDepth) {
      if (this.record || isArray || this.recordDepth > 0) this.finished.push(this.record);
      this.record = null;
    }
  }

  private keep(record: Map<string, string>, value: string): void {
    const ownKey = this.path.length === this.recordDepth + 1 && this.path.at(-1);
    if (ownKey && ownKey.length <= MAX_KEY_LENGTH) return checkColumnCount(record.set(ownKey, value).size);
    const keys = this.path.slice(this.recordDepth);
    if (keys.length === 3 && keys.join('.') === 'geometry.coordinates.')
      record.set(
        GEOJSON_POINT,
        record.has(GEOJSON_POINT) ? `${record.get(GEOJSON_POINT)} ${value}`.slice(0, 100) : value,
      );
    if (keys.includes(null)) return;
    record.set(keys.join('.').replace(OWN_GROUP, '').slice(0, MAX_KEY_LENGTH), value);
    checkColumnCount(record.size);
  }
}

async function* recordBatches(file: ImportFile, onProgress?: (share: number) => void): AsyncGenerator<FlatRecord[]> {
  const collector = new RecordCollector();
  const parser = streamJson.parser({ jsonStreaming: true, streamValues: false });
  let count = 0;
  try {
    for await (const tokens of parsedBatches<Token>(textOf(file, onProgress), parser)) {
      for (const token of tokens) collector.take(token);
      checkRowCount((count += collector.finished.length));
      yield collector.finished.splice(0);
    }
  } catch (error) {
    if (error instanceof AppError || isOutage(error) || systemCode(error) !== '') throw error;
    throw unreadable(`This file is not valid JSON: it is damaged or cut short, at record ${count + 1} or later.`);
  }
}

export async function openJson(file: ImportFile): Promise<Table> {
  // Records may leave keys out, so only the whole file tells its columns.
  const keys = new Set<string>();
  for await (const records of recordBatches(file)) {
    for (const record of records) for (const key of record?.keys() ?? []) keys.add(key);
    checkColumnCount(keys.size);
  }
  const columns = [...keys].filter(Boolean);

  async function* batches(onProgress?: (share: number) => void): AsyncGenerator<TableRow[]> {
    let line = 0;
    for await (const records of recordBatches(file, onProgress))
      yield records.map((record) => ({
        line: ++line,
        cells: columns.map((column) => record?.get(column) ?? ''),
        flaw: record ? undefined : 'the record is not an object',
      }));
  }
  return { columns, warnings: [], batches };
}
