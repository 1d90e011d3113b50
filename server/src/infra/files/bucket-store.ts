import {
  DeleteObjectCommand,
  GetObjectCommand,
  NoSuchKey,
  paginateListObjectsV2,
  PutObjectCommand,
  S3Client,
} from '@aws-sdk/client-s3';
import type { Bucket } from '../settings';
import { FILE_KEY, missingFile, type FileStore } from './file-store';

// The library is bundled at a version that runs on Node 20, so its notice about later ones would only litter the log.
process.env.AWS_SDK_JS_NODE_VERSION_SUPPORT_WARNING_DISABLED = 'true';

export function bucketStore({ name: Bucket, prefix: Prefix, endpoint, region, credentials }: Bucket): FileStore {
  const client = new S3Client({
    endpoint,
    region,
    // Without these two, the client may ask a cloud's metadata address.
    credentials,
    defaultsMode: 'standard',
    forcePathStyle: true,
    // Many S3-compatible servers refuse Amazon's newer checksums. The signature already covers the bytes.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    requestHandler: { connectionTimeout: 5000, socketTimeout: 30_000 },
  });
  const object = (key: string): { Bucket: string; Key: string } => ({ Bucket, Key: Prefix + key });
  return {
    put: async (key, Body) => void (await client.send(new PutObjectCommand({ ...object(key), Body }))),
    async get(key) {
      const { Body } = await client.send(new GetObjectCommand(object(key))).catch((error: unknown) => {
        throw error instanceof NoSuchKey ? missingFile(key) : error;
      });
      if (!Body) throw missingFile(key);
      return Body.transformToByteArray();
    },
    delete: async (key) => void (await client.send(new DeleteObjectCommand(object(key)))),
    async keys() {
      const keys: string[] = [];
      for await (const { Contents = [] } of paginateListObjectsV2({ client }, { Bucket, Prefix }))
        keys.push(...Contents.map(({ Key = '' }) => Key.slice(Prefix.length)));
      return keys.filter((key) => FILE_KEY.test(key));
    },
  };
}
