import { SCORE_WEIGHTS, scoreParts, type Comp, type ScoreParts } from '@flipwright/core/comps';
import { hasPoint } from '@flipwright/core/geo';
import { formatNumber } from '@flipwright/core/money';
import { HOME_TYPE_LABELS } from '@flipwright/core/properties';
import Binoculars from 'lucide-react-native/icons/binoculars';
import type { ReactNode } from 'react';
import { Button, Column, ProgressBar, Row, space, Text, TOUCH_SIZE, useTextScale } from '@/ui';
import { useAnalyzer, useWorksheet } from '../store';
import { openStreetView } from '../street-view';

const PART_LABELS: Record<keyof ScoreParts, string> = {
  recency: 'Recency',
  distance: 'Distance',
  size: 'Size',
  rooms: 'Beds and baths',
};
const asPoints = (share: number): string => (100 * share).toFixed(1);

export function CompDetail({ comp }: { comp: Comp }): ReactNode {
  const { change } = useAnalyzer();
  const { subject, compSet, typedComps } = useWorksheet();
  const scale = useTextScale();
  const parts = scoreParts(subject, comp, compSet.asOf);
  const facts = [
    HOME_TYPE_LABELS[comp.homeType],
    comp.yearBuilt && `built ${comp.yearBuilt}`,
    comp.lotSqft && `${formatNumber(comp.lotSqft)} sqft lot`,
  ];
  const remove = (): void =>
    change({ typedComps: typedComps.filter(({ propertyId }) => propertyId !== comp.propertyId) });

  return (
    <Column gap="xs" style={{ paddingLeft: TOUCH_SIZE, paddingRight: space.sm, paddingBottom: space.md }}>
      <Text variant="note">{facts.filter(Boolean).join(' · ')}</Text>
      <Text variant="label">Score {asPoints(comp.score)} of 100</Text>
      {(Object.keys(PART_LABELS) as (keyof ScoreParts)[]).map((part) => (
        <Row key={part} wrap style={{ rowGap: 0 }}>
          <Text variant="note" style={{ width: 104 * scale }}>
            {PART_LABELS[part]}
          </Text>
          <Column grow style={{ minWidth: 24 }}>
            <ProgressBar label={PART_LABELS[part]} share={parts[part]} />
          </Column>
          <Text
            variant="note"
            align="right"
            style={{ minWidth: 72 * scale }}
          >{`${asPoints(parts[part] * SCORE_WEIGHTS[part])} of ${Math.round(100 * SCORE_WEIGHTS[part])}`}</Text>
        </Row>
      ))}
      {hasPoint(comp) && !compSet.isSample && (
        <Row style={{ marginLeft: -space.sm }}>
          <Button kind="quiet" icon={Binoculars} label="Street View" onPress={() => openStreetView(comp)} />
        </Row>
      )}
      {comp.isTyped && (
        <Row>
          <Button kind="danger" label="Remove this comp" onPress={remove} />
        </Row>
      )}
    </Column>
  );
}
