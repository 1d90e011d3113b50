import { getDocumentAsync } from 'expo-document-picker';
import type { Files } from './contracts';

const DOWNLOAD_START_MS = 60_000;

export const { pickFile, saveFile, forgetSavedFiles, fileAt }: Files = {
  async pickFile(type) {
    const file = (await getDocumentAsync({ type, base64: false })).assets?.[0]?.file;
    return file ? { name: file.name, size: file.size, body: file } : null;
  },
  async saveFile({ fileName, contentType, bytes }) {
    const href = URL.createObjectURL(new Blob([bytes as Uint8Array<ArrayBuffer>], { type: contentType }));
    Object.assign(document.createElement('a'), { href, download: fileName }).click();
    setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_START_MS);
  },
  forgetSavedFiles: () => undefined,
  async fileAt(uri, name) {
    const body = await (await fetch(uri)).blob();
    return { name, size: body.size, body };
  },
};
