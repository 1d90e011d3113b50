import { router } from 'expo-router';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactNode } from 'react';
import { useIsOnline } from '@/api/connection';
import { Button, Screen } from '@/ui';
import { AddressField, AddressSuggestions, useAddressSearch } from './AddressSearch';
import { SavedDeals } from './SavedDeals';

export function AnalyzeScreen(): ReactNode {
  const [text, setText] = useState('');
  const isOnline = useIsOnline();
  const search = useAddressSearch(text, () => setText(''));
  return (
    <Screen
      title="Analyze"
      scrolls={false}
      actions={<Button kind="quiet" icon={Users} label="Community" onPress={() => router.push('/community')} />}
      pinned={<AddressField text={text} onChange={setText} onSubmit={search.openBest} />}
    >
      {isOnline && text.trim() !== '' ? <AddressSuggestions search={search} /> : <SavedDeals />}
    </Screen>
  );
}
