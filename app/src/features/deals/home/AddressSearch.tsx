import { listDeals, type DealSummary } from '@flipwright/core/api/deals';
import { geocode, type Suggestion } from '@flipwright/core/api/properties';
import { router } from 'expo-router';
import Bookmark from 'lucide-react-native/icons/bookmark';
import MapPin from 'lucide-react-native/icons/map-pin';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { Keyboard, ScrollView, View } from 'react-native';
import { useIsOnline } from '@/api/connection';
import { useApiQuery } from '@/api/queries';
import { IconButton, ListRow, Notice, SampleBadge, space, TextField, useDebounced } from '@/ui';
import { dealsMatching, priceLine } from '../saved-deals';

const TYPING_PAUSE_MS = 70;
const SHOWN_DEALS = 3;

interface AddressSearch {
  typed: string;
  suggestions: Suggestion[];
  hasFailed: boolean;
  isSettled: boolean;
  openSuggestion(suggestion: Suggestion): void;
  openDeal(deal: DealSummary): void;
  openTyped(): void;
  openBest(): void;
}

export function useAddressSearch(text: string, onOpened: () => void): AddressSearch {
  const typed = text.trim();
  const q = useDebounced(typed, TYPING_PAUSE_MS);
  const { data, isError, isPlaceholderData } = useApiQuery(geocode, { q }, { enabled: q !== '', keepPrevious: true });
  const suggestions = q === '' ? [] : (data?.results ?? []);
  const isSettled = q === typed && !isPlaceholderData && data !== undefined;
  const open = (params: Record<string, string>): void => {
    Keyboard.dismiss();
    router.push({ pathname: '/analyzer', params });
    onOpened();
  };
  const openSuggestion = ({ id }: Suggestion): void => open({ propertyId: id });
  const openDeal = ({ id }: DealSummary): void => open({ dealId: id });
  const openTyped = (): void => open({ address: typed, ...(isError && { map: 'off' }) });
  const openBest = (): void => {
    // Only a lone suggestion is taken unseen: the first of several may be the house next door.
    const [only, ...others] = suggestions;
    if (isSettled && only && others.length === 0) openSuggestion(only);
    else if (typed !== '') openTyped();
  };
  return { typed, suggestions, hasFailed: isError, isSettled, openSuggestion, openDeal, openTyped, openBest };
}

export function AddressField({
  text,
  onChange,
  onSubmit,
}: {
  text: string;
  onChange(text: string): void;
  onSubmit(): void;
}): ReactNode {
  const isOnline = useIsOnline();
  const clear = (
    <View style={{ marginRight: -space.md }}>
      <IconButton label="Clear" icon={X} tone="inkMuted" onPress={() => onChange('')} />
    </View>
  );
  return (
    <TextField
      label="Address"
      hidesLabel
      placeholder={isOnline ? 'Type an address' : 'Needs a connection'}
      icon={Search}
      suffix={text !== '' && clear}
      disabled={!isOnline}
      value={text}
      onChange={onChange}
      onSubmitEditing={onSubmit}
      maxLength={200}
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="search"
    />
  );
}

export function AddressSuggestions({ search }: { search: AddressSearch }): ReactNode {
  const { typed, suggestions, hasFailed, isSettled } = search;
  const deals = useApiQuery(listDeals, {}, { offline: true }).data?.deals ?? [];
  const isUnknown = isSettled && suggestions.length === 0;
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingHorizontal: space.lg, paddingVertical: space.sm }}
    >
      {hasFailed && (
        <Notice mood="caution" message="Suggestions are unavailable. Type the address in full, with its city." />
      )}
      {dealsMatching(deals, typed)
        .slice(0, SHOWN_DEALS)
        .map((deal) => (
          <ListRow
            key={deal.id}
            title={deal.label}
            detail={`${deal.status === 'archived' ? 'Archived' : 'Saved'} deal · ${priceLine(deal)}`}
            icon={Bookmark}
            trailing={deal.isSample && <SampleBadge />}
            endIcon={null}
            onPress={() => search.openDeal(deal)}
          />
        ))}
      {suggestions.map((suggestion) => (
        <ListRow
          key={suggestion.id}
          title={suggestion.label}
          icon={MapPin}
          trailing={suggestion.isSample && <SampleBadge />}
          endIcon={null}
          onPress={() => search.openSuggestion(suggestion)}
        />
      ))}
      <ListRow
        title="Use the address as typed"
        detail={isUnknown ? `No record matches “${typed}”. You can enter its facts.` : undefined}
        icon={PencilLine}
        tone="accent"
        onPress={search.openTyped}
      />
    </ScrollView>
  );
}
