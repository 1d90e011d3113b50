import {
  API_ROOT,
  fileOutput,
  requestParts,
  type Endpoint,
  type FileDownload,
  type InputOf,
  type OutputOf,
} from '@flipwright/core/api/endpoint';
import { errorBodySchema, type ErrorCode } from '@flipwright/core/api/errors';
import axios, { type AxiosResponse } from 'axios';
import type { PickedFile } from '@/platform/contracts';
import { serverAddress } from '@/platform/server-address';
import { connection, probeServer } from './connection';
import { session } from './session-state';

const TIMEOUT_MS = 30_000;

export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode | 'unreachable',
    message: string,
    readonly fields: Record<string, string> = {},
  ) {
    super(message);
  }

  /** The same request may well succeed if it is sent again. */
  get isPassing(): boolean {
    return ['unreachable', 'busy', 'internal', 'storage_full'].includes(this.code);
  }
}

export function hasErrorCode(error: unknown, code: ApiError['code']): boolean {
  return error instanceof ApiError && error.code === code;
}

export function errorMessage(error: unknown): string {
  return error instanceof ApiError ? error.message : 'Something went wrong. Try again.';
}

interface CallOptions {
  file?: PickedFile;
  /** From 0 to 1. */
  onProgress?(share: number): void;
  signal?: AbortSignal;
}

async function failureOf(response: AxiosResponse | undefined): Promise<ApiError> {
  const isBytes =
    response?.config.responseType === 'arraybuffer' && String(response.headers['content-type']).includes('json');
  const body: unknown = isBytes ? JSON.parse(new TextDecoder().decode(response.data as ArrayBuffer)) : response?.data;
  const error = errorBodySchema.safeParse(body).data?.error;
  if (error) return new ApiError(error.code, error.message, error.fields);
  await probeServer();
  return new ApiError('unreachable', connection.isOnline ? 'The server did not answer. Try again.' : "You're offline.");
}

function downloadOf({ headers, data }: AxiosResponse<ArrayBuffer>): FileDownload {
  const fileName = decodeURIComponent(String(headers['content-disposition']).split("''")[1] ?? 'download');
  return { fileName, contentType: String(headers['content-type']), bytes: new Uint8Array(data) };
}

export async function call<E extends Endpoint>(
  endpoint: E,
  input: InputOf<E>,
  { file, onProgress, signal }: CallOptions = {},
): Promise<OutputOf<E>> {
  const { url, json } = requestParts(endpoint, input);
  const { token } = session;
  const isDownload = endpoint.output === fileOutput;
  const response = await axios
    .request({
      method: endpoint.method,
      url: serverAddress() + API_ROOT + url,
      headers: {
        Authorization: token ? `Bearer ${token}` : undefined,
        'Content-Type': file ? 'application/octet-stream' : 'application/json',
      },
      data: file?.body ?? json,
      // A phone's file is an object that only names it, which axios would turn into JSON.
      ...(file && { transformRequest: (body: unknown) => body }),
      responseType: isDownload ? 'arraybuffer' : 'json',
      timeout: file || isDownload ? 0 : TIMEOUT_MS,
      onUploadProgress: onProgress && (({ progress }) => onProgress(progress ?? 0)),
      validateStatus: null,
      signal,
    })
    .catch((error: unknown) => {
      if (axios.isCancel(error)) throw error;
      return undefined;
    });
  if (response && response.status < 300) {
    connection.isOnline = true;
    return (isDownload ? downloadOf(response) : response.status === 204 ? undefined : response.data) as OutputOf<E>;
  }
  const failure = await failureOf(response);
  if (failure.code === 'unauthenticated' && session.status === 'signedIn' && session.token === token)
    session.status = 'expired';
  throw failure;
}
