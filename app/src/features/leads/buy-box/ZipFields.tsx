import type { ListedZip } from '@flipwright/core/api/leads';
import { parseZip } from '@flipwright/core/geo';
import type { BuyBox } from '@flipwright/core/leads';
import { useState, type ReactNode } from 'react';
import { MultiChoice, TextField, type Form } from '@/ui';

const readZips = (text: string): string[] => (text.match(/[^\s,;]+/g) ?? []).map((word) => parseZip(word) ?? word);

export function ZipFields({ form, suggestions }: { form: Form<BuyBox>; suggestions: ListedZip[] }): ReactNode {
  const { value: zips, onChange, onBlur, error } = form.field('zips');
  const [typed, setTyped] = useState<string | null>(null);
  const unreadable = form.touched.zips ? zips.find((zip) => parseZip(zip) === null) : undefined;
  const real = suggestions.filter(({ isSample }) => !isSample);
  const offered = real.length > 0 ? real : suggestions;
  const places = [
    ...new Set(offered.map(({ city, isSample }) => `${city ?? ''}${isSample ? ' sample data' : ''}`.trim())),
  ];
  return (
    <>
      <TextField
        label="ZIP codes"
        hint="Separate them with commas or spaces."
        value={typed ?? zips.join(', ')}
        onChange={(text) => {
          setTyped(text);
          onChange(readZips(text));
        }}
        onBlur={() => {
          setTyped(null);
          if (zips.length > 0) onBlur();
        }}
        error={unreadable ? `“${unreadable}” is not a five-digit ZIP code.` : error}
        keyboardType="numbers-and-punctuation"
        autoComplete="off"
      />
      {offered.length > 0 && (
        <MultiChoice
          label={`With open listings: ${places.filter(Boolean).slice(0, 3).join(', ')}`.replace(/: $/, '')}
          options={offered
            .map(({ zip }) => zip)
            .sort()
            .map((zip) => ({ value: zip, label: zip }))}
          value={zips}
          onChange={(chosen) => {
            setTyped(null);
            onChange(chosen);
          }}
        />
      )}
    </>
  );
}
