import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import type { PickedFile } from './contracts';
import { fileAt } from './files';

/** Null when the user cancels. The result is always a JPEG, as the server cannot read an iPhone's HEIC. */
export async function pickPhoto(): Promise<PickedFile | 'denied' | null> {
  if (!(await ImagePicker.requestMediaLibraryPermissionsAsync()).granted) return 'denied';
  const [photo] = (await ImagePicker.launchImageLibraryAsync({ mediaTypes: 'images' })).assets ?? [];
  if (!photo) return null;
  const image = await ImageManipulator.manipulate(photo.uri).renderAsync();
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.85 });
  return fileAt(uri, `${photo.fileName?.replace(/\.\w+$/, '') ?? 'photo'}.jpg`);
}
