import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { Files } from './contracts';

const downloads = (): Directory => new Directory(Paths.cache, 'downloads');

export const { pickFile, saveFile, forgetSavedFiles, fileAt }: Files = {
  async pickFile(type) {
    const [asset] = (await getDocumentAsync({ type })).assets ?? [];
    return asset ? fileAt(asset.uri, asset.name) : null;
  },
  async saveFile({ fileName, contentType, bytes }) {
    const file = new File(downloads(), fileName);
    file.create({ overwrite: true, intermediates: true });
    file.write(bytes);
    await shareAsync(file.uri, { mimeType: contentType, dialogTitle: fileName });
  },
  forgetSavedFiles() {
    if (downloads().exists) downloads().delete();
  },
  fileAt: async (uri, name) => ({ name, size: new File(uri).size, body: { uri } }),
};
