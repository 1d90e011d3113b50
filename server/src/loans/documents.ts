import { parse } from 'node:path';
import { buffer } from 'node:stream/consumers';
import type { User } from '@flipwright/core/accounts';
import type { FileDownload, ParsedInputOf } from '@flipwright/core/api/endpoint';
import type * as api from '@flipwright/core/api/loans';
import { DAY_MS } from '@flipwright/core/calendar';
import { DOCUMENT_KIND_LABELS, MAX_DOCUMENTS, type LoanDocument } from '@flipwright/core/loans';
import { and, eq, type SQL } from 'drizzle-orm';
import { audit } from '../infra/audit';
import type { Reader } from '../infra/database/database';
import { AppError, found } from '../infra/errors';
import { cleanUpload } from '../infra/files/clean-upload';
import { discardFile, storeFile } from '../infra/files/stored-files';
import type { SignedInContext, UserContext } from '../infra/http/route';
import { spend, type RateLimit } from '../infra/throttle';
import { asParticipant, ownDraft, refuseIfClosed, type Visit } from './access';
import { documentColumns } from './read';
import { updateApplication } from './record';
import { applicationDocuments as documents } from './schema';

const UPLOAD_LIMIT: RateLimit = { name: 'upload-document', max: 200, windowMs: DAY_MS };
const MAX_NAME_LENGTH = 80;

type DocumentRef = ParsedInputOf<typeof api.getDocument>;
type Upload = ParsedInputOf<typeof api.uploadDocument>;

const isDocument = ({ id, documentId }: DocumentRef): SQL | undefined =>
  and(eq(documents.applicationId, id), eq(documents.id, documentId));

/** `stored` is set when this upload has already arrived. */
async function admit(db: Reader, user: User, upload: Upload): Promise<Visit & { stored?: LoanDocument }> {
  const visit = await asParticipant(db, user, upload.id);
  const [stored] = await db.select(documentColumns).from(documents).where(isDocument(upload));
  if (stored) return { ...visit, stored };
  refuseIfClosed(visit.row);
  if (visit.row.status === 'withdrawn' && visit.side === 'borrower')
    throw new AppError('conflict', 'This application was withdrawn, so it takes no more documents.');
  if ((await db.$count(documents, eq(documents.applicationId, upload.id))) >= MAX_DOCUMENTS)
    throw new AppError('too_large', `An application can have ${MAX_DOCUMENTS} documents.`);
  return visit;
}

/** The ending always tells what the bytes really are. */
function storedName({ fileName, kind }: Upload, contentType: string): string {
  const stem = [...parse(fileName.replace(/[\p{Cc}\p{Cf}]/gu, '')).name.trim()].slice(0, MAX_NAME_LENGTH).join('');
  return `${stem || DOCUMENT_KIND_LABELS[kind]}.${contentType === 'application/pdf' ? 'pdf' : 'jpg'}`;
}

export async function addDocument(
  context: UserContext,
  upload: Upload,
  body: () => Promise<Uint8Array>,
): Promise<LoanDocument> {
  const { db, user, clock } = context;
  await admit(db.read, user, upload);
  await db.transaction((tx) => spend(context, tx, UPLOAD_LIMIT, user.id));
  const { bytes, contentType } = await cleanUpload(await body(), { allowPdf: true });
  return storeFile(context, bytes, async (tx, fileKey) => {
    // Again, as much can change while a file travels.
    const { row, side, stored } = await admit(tx, user, upload);
    if (stored) {
      await discardFile(context, tx, fileKey);
      return stored;
    }
    const document = {
      id: upload.documentId,
      kind: upload.kind,
      fileName: storedName(upload, contentType),
      contentType,
      byteCount: bytes.length,
      side,
      uploadedAt: clock.now(),
    };
    await updateApplication(context, tx, row, {});
    await tx.insert(documents).values({ ...document, applicationId: row.id, fileKey });
    return document;
  });
}

export function uploadDocument(context: SignedInContext, upload: Upload): Promise<LoanDocument> {
  return addDocument(context, upload, () => buffer(context.body()));
}

export async function getDocument(context: UserContext, ref: DocumentRef): Promise<FileDownload> {
  const { db, user, files } = context;
  const { side } = await asParticipant(db.read, user, ref.id);
  const [document] = await db.read.select().from(documents).where(isDocument(ref));
  const { fileKey, fileName, contentType, kind } = found(document, 'document');
  if (side === 'staff') {
    const details = { documentId: ref.documentId, kind };
    await db.transaction((tx) =>
      audit(context, tx, { actorId: user.id, action: 'document.viewed', subjectId: ref.id, details }),
    );
  }
  return { fileName, contentType, bytes: await files.get(fileKey) };
}

/** Only from a draft: what a decision may rest on has to be kept. */
export function deleteDocument(context: UserContext, ref: DocumentRef): Promise<void> {
  return context.db.transaction(async (tx) => {
    await ownDraft(tx, context.user, ref.id);
    const [removed] = await tx.delete(documents).where(isDocument(ref)).returning();
    if (removed) await discardFile(context, tx, removed.fileKey);
  });
}
