import { z } from 'zod';

/**
 * Who may call an endpoint. The server checks the role before the handler runs; the handler checks whose record it is.
 * - `owner`: the member whose record it is. Anyone else gets 404.
 * - `participant`: an application's owner, its assigned expert or an admin. Anyone else gets 404.
 * - `assignedStaff`: an application's assigned expert or an admin. Members get 403, other experts 404.
 */
export type Access = 'public' | 'signedIn' | 'owner' | 'participant' | 'assignedStaff' | 'staff' | 'admin';

export interface Endpoint<Input extends z.ZodObject = z.ZodObject, Output extends z.ZodType = z.ZodType> {
  method: 'get' | 'post' | 'put' | 'delete';
  /** Beneath /api. A `{name}` in it is filled from the input. */
  path: string;
  summary: string;
  access: Access;
  /** What the path does not take travels as a JSON body, or as the query where `sendsJson` is false. */
  input: Input;
  output: Output;
  /** The body is a file's bytes. */
  upload?: boolean;
  /** A POST only because its input is too much for an address: it changes nothing. */
  onlyReads?: boolean;
  /** The largest body, where the default is too small. */
  maxBytes?: number;
}

export type InputOf<E extends Endpoint> = z.input<E['input']>;
export type ParsedInputOf<E extends Endpoint> = z.output<E['input']>;
export type OutputOf<E extends Endpoint> = z.output<E['output']>;

export const API_ROOT = '/api';
export const MEGABYTE = 1024 * 1024;
export const DEFAULT_MAX_BODY_BYTES = MEGABYTE / 4;

export function defineEndpoint<Input extends z.ZodObject, Output extends z.ZodType>(
  endpoint: Endpoint<Input, Output>,
): Endpoint<Input, Output> {
  return endpoint;
}

export const noInput = z.object({});
export const noOutput = z.void();
export const idSchema = z.string().regex(/^[\w-]{1,64}$/, 'That is not a valid id.');
export const byId = z.object({ id: idSchema });

export interface FileDownload {
  fileName: string;
  contentType: string;
  bytes: Uint8Array;
}

/** The output of an endpoint that answers with a file. */
export const fileOutput = z.custom<FileDownload>();

export const PATH_PARAMETER = /\{(\w+)\}/g;

export function sendsJson({ method, upload }: Endpoint): boolean {
  return (method === 'post' || method === 'put') && !upload;
}

interface RequestParts {
  /** With its query, beneath /api. */
  url: string;
  json: Record<string, unknown> | undefined;
}

export function requestParts(endpoint: Endpoint, input: Record<string, unknown>): RequestParts {
  const rest = { ...input };
  const path = endpoint.path.replace(PATH_PARAMETER, (_match, name: string) => {
    delete rest[name];
    return encodeURIComponent(String(input[name]));
  });
  if (sendsJson(endpoint)) return { url: path, json: rest };
  const query = Object.entries(rest)
    .filter(([, value]) => value !== undefined && value !== null)
    .map(([name, value]) => `${name}=${encodeURIComponent(String(value))}`);
  return { url: query.length > 0 ? `${path}?${query.join('&')}` : path, json: undefined };
}
