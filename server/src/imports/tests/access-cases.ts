import * as api from '@flipwright/core/api/imports';
import { accessCase, type Cast } from '../../testing/access-case';
import { previewUploadJob } from '../uploads/work';
import { importText, ONE_SALE, upload } from './fixtures';

const uploaded = async ({ owner }: Cast) => ({ id: (await upload(owner)).id });

async function imported({ server }: Cast, ownerId: string | null) {
  return { id: (await importText(server, ONE_SALE, ownerId)).stored!.dataset.id };
}

export const accessCases = [
  accessCase(api.getMarketData, () => ({})),
  accessCase(api.removeOwnDataset, (cast) => imported(cast, cast.owner.user.id)),
  accessCase(api.removeSharedDataset, (cast) => imported(cast, null)),
  accessCase(api.uploadFile, () => ({ fileName: 'homes.csv' }), { upload: () => ONE_SALE }),
  accessCase(api.getUpload, uploaded),
  accessCase(api.chooseForUpload, async (cast) => ({
    ...(await uploaded(cast)),
    choices: { place: 'Tarnwick, AZ', mapping: { beds: 'beds' } },
  })),
  accessCase(api.confirmUpload, async (cast) => {
    const { id } = await uploaded(cast);
    await previewUploadJob.run(cast.server.services, id);
    return { id };
  }),
  accessCase(api.discardUpload, uploaded),
];
