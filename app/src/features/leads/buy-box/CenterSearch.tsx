import { geocode, getZipCenter } from '@flipwright/core/api/properties';
import { hasPoint, type Point } from '@flipwright/core/geo';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactNode } from 'react';
import { errorMessage } from '@/api/client';
import { useApiQuery } from '@/api/queries';
import { Column, ListRow, TextField, useDebounced } from '@/ui';

const SHOWN_PLACES = 4;

export function CenterSearch({ error, onPick }: { error?: string; onPick(center: Point): void }): ReactNode {
  const [text, setText] = useState('');
  const [isPicked, setIsPicked] = useState(false);
  const typed = useDebounced(text.trim(), 150);
  const isAsking = typed !== '' && !isPicked;
  const isZip = /^\d{5}$/.test(typed);
  const addresses = useApiQuery(geocode, { q: typed }, { enabled: isAsking, keepPrevious: true });
  const zip = useApiQuery(getZipCenter, { zip: typed }, { enabled: isAsking && isZip });
  const zipCenter = zip.data?.center ? [{ ...zip.data.center, id: typed, label: `ZIP code ${typed}` }] : [];
  const places = isAsking ? [...zipCenter, ...(addresses.data?.results.filter(hasPoint) ?? [])] : [];
  const isUnknown = isAsking && places.length === 0 && !addresses.isFetching && !zip.isFetching;
  return (
    <Column gap="none">
      <TextField
        label="Center"
        icon={Search}
        placeholder="Address or ZIP code"
        autoComplete="off"
        value={text}
        onChange={(next) => {
          setText(next);
          setIsPicked(false);
        }}
        hint={isUnknown ? 'No place on record matches that.' : undefined}
        error={isAsking && addresses.error ? errorMessage(addresses.error) : error}
      />
      {places.slice(0, SHOWN_PLACES).map(({ id, label, lat, lng }) => (
        <ListRow
          key={id}
          title={label}
          endIcon={null}
          onPress={() => {
            setText(label);
            setIsPicked(true);
            onPick({ lat, lng });
          }}
        />
      ))}
    </Column>
  );
}
