import type { CalendarDate } from '@flipwright/core/calendar';
import { hasPoint, milesBetween, type Point } from '@flipwright/core/geo';
import { leadLabel, type BuyBox, type Lead } from '@flipwright/core/leads';
import { formatMoney, formatMoneyShort, formatNumber } from '@flipwright/core/money';
import { useMemo, useState, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import type { MapPin, PinMapProps } from '@/ui/map/types';
import { labelRoom } from '@/ui/map/label-room';
import { PinMap } from '@/ui/map/PinMap';
import { space, Text } from '@/ui';
import { LeadCard } from './LeadCard';

const MAX_LABELS = 20;
const MAX_PINS = 300;
/** The bars and one card, which stays in view under the map. */
const HEIGHT_OF_THE_REST = 560;

function pinsOf(leads: Lead[], miles: number, height: number): MapPin[] {
  const takeRoom = labelRoom({ miles, height }, MAX_LABELS);
  return leads.slice(0, MAX_PINS).flatMap((lead): MapPin[] => {
    const { home, secondOpinion, propertyId: id, purchasePrice } = lead;
    if (!hasPoint(home)) return [];
    const isConfirmed = secondOpinion.verdict === 'confirmed';
    const kind = takeRoom(home) ? (isConfirmed ? 'strong' : 'plain') : isConfirmed ? 'strongDot' : 'dot';
    const label = `${leadLabel(lead)}, ${formatMoney(purchasePrice)}`;
    return [{ id, lat: home.lat, lng: home.lng, text: formatMoneyShort(purchasePrice), label, kind }];
  });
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
  const height = Math.max(220, useWindowDimensions().height - HEIGHT_OF_THE_REST);
  const [focus] = useState(() =>
    focusOn(
      leads
        .slice(0, MAX_PINS)
        .map(({ home }) => home)
        .filter(hasPoint),
    ),
  );
  const pins = useMemo(() => pinsOf(leads, focus.miles, height), [leads, focus, height]);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selected = leads.find((lead) => lead.propertyId === selectedId) ?? leads[0];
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
