import { newId } from '@/api/new-id';
import { deviceKeyStore } from '@/platform/device-key-store';

export async function thisDeviceKey(): Promise<string> {
  const key = (await deviceKeyStore.read()) ?? newId();
  await deviceKeyStore.write(key);
  return key;
}
