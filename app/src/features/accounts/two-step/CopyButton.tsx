import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { useAction } from '@/ui/actions';
import { Button, showToast } from '@/ui';

export function CopyButton({ label, text }: { label: string; text: string }): ReactNode {
  const copy = useAction(() => setStringAsync(text), {
    onSuccess: (isCopied) => showToast(isCopied ? 'Copied.' : 'Select the text to copy it.'),
  });
  return <Button grow label={label} icon={Copy} onPress={() => copy.mutate()} />;
}
