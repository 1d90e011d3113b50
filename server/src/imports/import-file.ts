import type { Preview } from '@flipwright/core/imports';
import type { HomeRecord } from '@flipwright/core/properties';
import { audit } from '../infra/audit';
import type { Transaction } from '../infra/database/database';
import { AppError } from '../infra/errors';
import type { Services } from '../infra/services';
import { storeDataset, type StoredDataset } from '../properties/store-dataset';
import { FilePass, questionIn, type ImportRequest } from './preview';
import { rememberMapping } from './remembered-mappings';

/** Roughly the part of an import's time that goes to reading; the rest is writing. */
const READING_SHARE = 0.35;

interface Importer {
  /** Null for the command line and the inbox. */
  actorId: string | null;
  /** Runs in the transaction that makes the data visible. What it throws undoes the import. */
  onReady?(tx: Transaction): Promise<void>;
}

export interface ImportOutcome {
  preview: Preview;
  /** Null when the preview's obstacle stopped the import. */
  stored: StoredDataset | null;
}

class Obstructed extends AppError {}

async function* recordsIfAllowed(pass: FilePass): AsyncGenerator<HomeRecord[]> {
  yield* pass.records();
  const { obstacle } = pass.preview();
  if (obstacle) throw new Obstructed('invalid_input', obstacle.message);
}

/** Reads a file and stores it as one dataset, or changes nothing. */
export async function importFile(
  services: Services,
  request: ImportRequest,
  { actorId, onReady }: Importer,
): Promise<ImportOutcome> {
  const { file, ownerId, choices, onProgress } = request;
  const pass = await FilePass.open(services, {
    ...request,
    onProgress: (share) => onProgress?.(share * READING_SHARE),
  });

  async function finish(tx: Transaction, datasetId: number): Promise<void> {
    const columns = pass.reader.columns.map(({ name }) => name);
    if (choices.mapping) await rememberMapping(tx, ownerId, columns, pass.choices.mapping ?? {});
    const { rows, sales, listings } = pass.tally.counts;
    const entry = {
      actorId,
      action: 'dataset.imported',
      subjectId: null,
      details: { datasetId, rows, sales, listings },
    };
    if (ownerId === null) await audit(services, tx, entry);
    await onReady?.(tx);
  }

  try {
    const stored = await storeDataset(
      services,
      {
        name: file.name,
        ownerId,
        observedOn: pass.observedOn,
        onProgress: (done, total) => onProgress?.(READING_SHARE + ((1 - READING_SHARE) * done) / total),
        onReady: finish,
      },
      recordsIfAllowed(pass),
    );
    return { preview: pass.preview(), stored };
  } catch (error) {
    return { preview: pass.preview(error instanceof Obstructed ? undefined : questionIn(error)), stored: null };
  }
}
