import { STATE_NAMES } from '@flipwright/core/geo';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactNode } from 'react';
import { optionsOf, type ChoiceProps } from './choices';
import { Field, useControlStyles } from './Field';
import { Icon } from './Icon';
import { Column } from './layout';
import { ListRow } from './rows';
import { Sheet } from './Sheet';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { TextField } from './TextField';
import { space } from './theme';

export const STATE_OPTIONS = optionsOf(STATE_NAMES);
const SEARCHABLE_FROM = 12;

/** One of many options, picked in a sheet. */
export function Select<Value extends string | number>({
  options,
  value,
  onChange,
  disabled,
  ...field
}: ChoiceProps<Value, NoInfer<Value>>): ReactNode {
  const control = useControlStyles();
  const [search, setSearch] = useState<string | null>(null);
  const chosen = options.find((option) => option.value === value);
  const wanted = search?.trim().toLowerCase() ?? '';
  const exact = options.filter((option) => String(option.value).toLowerCase() === wanted);
  const matches = [...new Set([...exact, ...options.filter((option) => option.label.toLowerCase().includes(wanted))])];
  const choose = (picked: Value): void => {
    setSearch(null);
    onChange(picked);
  };
  const searchField = options.length >= SEARCHABLE_FROM && (
    <TextField
      label="Search"
      hidesLabel
      placeholder="Search"
      icon={Search}
      autoFocus
      value={search ?? ''}
      onChange={setSearch}
      onSubmitEditing={() => wanted && matches[0] && choose(matches[0].value)}
    />
  );

  return (
    <Field {...field}>
      <Tappable
        aria-label={`${field.label}: ${chosen?.label ?? 'choose'}`}
        disabled={disabled}
        onPress={() => setSearch('')}
        style={[control.box, !!field.error && control.invalid]}
      >
        <Text tone={chosen ? 'ink' : 'inkMuted'} style={{ flexGrow: 1, paddingVertical: space.xs }}>
          {chosen?.label ?? 'Choose'}
        </Text>
        <Icon shape={ChevronDown} tone="inkMuted" size={18} />
      </Tappable>
      {search !== null && (
        <Sheet title={field.label} onClose={() => setSearch(null)} pinned={searchField}>
          <Column gap="none">
            {matches.map((option) => (
              <ListRow
                key={option.value}
                title={option.label}
                endIcon={option === chosen ? Check : null}
                onPress={() => choose(option.value)}
              />
            ))}
            {matches.length === 0 && <Text tone="inkMuted">Nothing matches.</Text>}
          </Column>
        </Sheet>
      )}
    </Field>
  );
}
