import type { CalendarDate } from '@flipwright/core/calendar';
import { hasPoint, milesBetween, type Point } from '@flipwright/core/geo';
import { leadLabel, type BuyBox, type Lead } from '@flipwright/core/leads';
import { formatMoney, formatMoneyShort, formatNumber } from '@flipwright/core/money';
import { useMemo, useState, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import type { MapPin, PinMapProps } from '@/ui/map/types';
import { PinMap } from '@/ui/map/PinMap';
import { space, Text } from '@/ui';
import { LeadCard } from './LeadCard';

/** More labels than this cover each other, so the rest are dots. */
const LABELED_PINS = 20;
const MAX_PINS = 300;
/** The bars and one card, which stays in view under the map. */
const HEIGHT_OF_THE_REST = 560;

function pinOf(lead: Lead, rank: number): MapPin[] {
  const { home, secondOpinion } = lead;
  if (!hasPoint(home)) return [];
  const [labeled, dot] =
    secondOpinion.verdict === 'confirmed' ? (['strong', 'strongDot'] as const) : (['plain', 'dot'] as const);
  const kind = rank < LABELED_PINS ? labeled : dot;
  const label = `${leadLabel(lead)}, ${formatMoney(lead.purchasePrice)}`;
  return [
    { id: lead.propertyId, lat: home.lat, lng: home.lng, text: formatMoneyShort(lead.purchasePrice), label, kind },
  ];
}

function focusOn(points: readonly Point[]): PinMapProps['focus'] {
  const middle = (values: number[]): number => (Math.min(...values) + Math.max(...values)) / 2;
  const center = { lat: middle(points.map(({ lat }) => lat)), lng: middle(points.map(({ lng }) => lng)) };
  return { ...center, miles: Math.max(0.5, ...points.map((point) => milesBetween(center, point))) };
}

interface LeadMapProps {
  /** At least one. */
  leads: Lead[];
  total: number;
  box: BuyBox;
  today: CalendarDate;
}

export function LeadMap({ leads, total, box, today }: LeadMapProps): ReactNode {
  const pins = useMemo(() => leads.slice(0, MAX_PINS).flatMap(pinOf), [leads]);
  const [focus] = useState(() => focusOn(pins));
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selected = leads.find((lead) => lead.propertyId === selectedId) ?? leads[0];
  const height = Math.max(220, useWindowDimensions().height - HEIGHT_OF_THE_REST);
  return (
    <ScrollView contentContainerStyle={{ paddingHorizontal: space.lg, paddingBottom: space.xl }}>
      <PinMap
        label="Map of leads"
        {...{ height, focus, pins }}
        selectedId={selected?.propertyId}
        onSelect={setSelectedId}
      />
      {pins.length < total && (
        <Text variant="note" style={{ paddingTop: space.xs }}>
          The map shows the first {formatNumber(pins.length)} of {formatNumber(total)}.
        </Text>
      )}
      {selected && <LeadCard key={selected.propertyId} lead={selected} box={box} today={today} />}
    </ScrollView>
  );
}
