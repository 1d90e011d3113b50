import { systemCode } from '../../infra/errors';
import { unreadable, type ImportFile } from './table';

const NOT_UTF8 =
  'This file is not UTF-8 text or an XLSX workbook. Open it in a spreadsheet, save it as "CSV UTF-8" and import that.';

export async function* textOf(file: ImportFile, onProgress?: (share: number) => void): AsyncGenerator<string> {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  let bytesRead = 0;
  try {
    for await (const chunk of file.bytes()) {
      if (chunk.includes(0)) throw unreadable(NOT_UTF8);
      yield decoder.decode(chunk, { stream: true });
      onProgress?.((bytesRead += chunk.length) / file.size);
    }
    decoder.decode();
  } catch (error) {
    throw systemCode(error) === 'ERR_ENCODING_INVALID_ENCODED_DATA' ? unreadable(NOT_UTF8) : error;
  }
}

export async function startOfText(file: ImportFile, length: number): Promise<string> {
  let start = '';
  for await (const text of textOf(file)) if ((start += text).length >= length) break;
  return start;
}
