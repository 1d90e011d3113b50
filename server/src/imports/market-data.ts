import type { OutputOf } from '@flipwright/core/api/endpoint';
import type { getMarketData } from '@flipwright/core/api/imports';
import { audit } from '../infra/audit';
import { found } from '../infra/errors';
import type { UserContext } from '../infra/http/route';
import type { Services } from '../infra/services';
import { listDatasets } from '../properties/datasets';
import { removeDataset } from '../properties/remove-dataset';
import { describeUpload, unfinishedUploads } from './uploads/read';

export async function readMarketData(context: UserContext): Promise<OutputOf<typeof getMarketData>> {
  const { db, user } = context;
  const uploads = (await unfinishedUploads(db.read, user.id)).map(describeUpload);
  return {
    datasets: await listDatasets(context, user.id),
    uploads: uploads.map(({ preview: _preview, ...upload }) => upload),
  };
}

export function removeMarketData(
  services: Services,
  dataset: { id: number; ownerId: string | null },
  actorId: string | null,
): Promise<void> {
  return services.db.transaction(async (tx) => {
    found((await removeDataset(services, tx, dataset)) || null, 'dataset');
    const entry = { actorId, action: 'dataset.removed', subjectId: null, details: { datasetId: dataset.id } };
    if (dataset.ownerId === null) await audit(services, tx, entry);
  });
}
