import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { Files } from './contracts';

export const { pickFile, saveFile, fileAt }: Files = {
  async pickFile(type) {
    const [asset] = (await getDocumentAsync({ type })).assets ?? [];
    return asset ? fileAt(asset.uri, asset.name) : null;
  },
  async saveFile({ fileName, contentType, bytes }) {
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    file.write(bytes);
    await shareAsync(file.uri, { mimeType: contentType, dialogTitle: fileName });
  },
  fileAt: async (uri, name) => ({ name, size: new File(uri).size, body: { uri } }),
};
