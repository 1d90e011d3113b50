import { formatDate, type CalendarDate } from '@flipwright/core/calendar';
import {
  importChoicesSchema,
  importObstacle,
  ROW_COUNT_LABELS,
  type ImportChoices,
  type LineReason,
  type Preview,
} from '@flipwright/core/imports';
import { addressLabel, type HomeRecord } from '@flipwright/core/properties';
import { AppError } from '../infra/errors';
import type { Services } from '../infra/services';
import { dayOfDownload } from './day-of-download';
import { openRecords, type RecordReader } from './records/read-records';
import type { KeptRow } from './records/read-row';
import { recallMapping } from './remembered-mappings';
import { reportOf } from './report';
import { openTable } from './tables/open-table';
import type { ImportFile } from './tables/table';
import { Tally } from './tally';

const EXAMPLE_COUNT = 3;

export interface ImportRequest {
  file: ImportFile;
  /** Null for shared data. */
  ownerId: string | null;
  choices: ImportChoices;
  /** Called between batches with a share from 0 to 1. What it throws ends the work. */
  onProgress?(share: number): Promise<void> | void;
  onSkip?(skip: LineReason): void;
}

function eventOf({ sale, listing }: HomeRecord): string {
  if (listing)
    return listing.status === 'open'
      ? 'For sale'
      : ROW_COUNT_LABELS[listing.status === 'off_market' ? 'offMarket' : 'underContract'];
  return sale ? `Sold ${formatDate(sale.date)}` : 'No dated sale';
}

function exampleOf({ line, record }: KeptRow): Preview['examples'][number] {
  const { address, parcelId, beds, baths, sqft, sale, listing } = record;
  const label = addressLabel({ ...record, address: address || (parcelId ? `Parcel ${parcelId}` : 'No address') });
  return { line, label, beds, baths, sqft, event: eventOf(record), price: (listing ?? sale)?.price ?? null };
}

/** One pass over a file, which a preview and an import share so that they cannot disagree. */
export class FilePass {
  readonly tally = new Tally();
  private readonly examples: Preview['examples'] = [];

  private constructor(
    private readonly request: ImportRequest,
    readonly reader: RecordReader,
    /** With the remembered mapping filled in. */
    readonly choices: ImportChoices,
    private readonly today: CalendarDate,
  ) {}

  static async open({ db, clock }: Services, request: ImportRequest): Promise<FilePass> {
    const table = await openTable(request.file);
    const mapping = { ...(await recallMapping(db.read, request.ownerId, table.columns)), ...request.choices.mapping };
    const choices = { ...request.choices, mapping };
    return new FilePass(request, await openRecords(table, choices, clock.today()), choices, clock.today());
  }

  get mapping(): Preview['mapping'] {
    const { columns, indexes } = this.reader;
    return Object.fromEntries(Object.entries(indexes).map(([field, index]) => [field, columns[index]?.name]));
  }

  /** The day on which the file was made, where it shows that. */
  get observedOn(): CalendarDate | undefined {
    return dayOfDownload(this.request.file.name, this.reader, this.today);
  }

  async *records(): AsyncGenerator<HomeRecord[]> {
    let share = 0;
    for await (const rows of this.reader.batches((reached) => (share = reached))) {
      const records: HomeRecord[] = [];
      for (const row of rows) {
        this.tally.add(row);
        if (!row.record) this.request.onSkip?.({ line: row.line, reason: row.reason });
        else if (records.push(row.record) && this.examples.length < EXAMPLE_COUNT) this.examples.push(exampleOf(row));
      }
      yield records;
      await this.request.onProgress?.(share);
    }
  }

  /** What the rows read so far come to. A `question` is what cut the reading short. */
  preview(question?: Preview['obstacle']): Preview {
    const { reader, tally, choices, today } = this;
    const report = question ? null : reportOf({ reader, tally, choices, observedOn: this.observedOn, today });
    return {
      columns: reader.columns.map(({ name, values }) => ({ name, example: values[0]?.slice(0, 60) ?? '' })),
      mapping: this.mapping,
      examples: this.examples,
      report,
      obstacle: report ? importObstacle(report) : (question ?? null),
    };
  }
}

/** The obstacle in an error that one of the user's choices would clear. Any other error is thrown on. */
export function questionIn(error: unknown): NonNullable<Preview['obstacle']> {
  if (!(error instanceof AppError)) throw error;
  const choice = importChoicesSchema.keyof().options.find((name) => error.details.fields?.[name]);
  if (!choice) throw error;
  return { choice, message: error.message };
}

/** Reads a whole file and stores nothing. */
export async function previewFile(services: Services, request: ImportRequest): Promise<Preview> {
  const pass = await FilePass.open(services, request);
  try {
    const batches = pass.records();
    while (!(await batches.next()).done);
    return pass.preview();
  } catch (error) {
    return pass.preview(questionIn(error));
  }
}
