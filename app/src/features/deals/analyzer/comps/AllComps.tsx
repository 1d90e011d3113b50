import { LegendList, type LegendListRef } from '@legendapp/list/react-native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useEffect, useRef, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { Button, Column, Row, space } from '@/ui';
import { useProgress } from '../store';
import { CompMap } from './CompMap';
import { CompNotices } from './CompNotices';
import { CompRow } from './CompRow';
import { CompsHeading } from './CompsHeading';
import { PriceStrip } from './PriceStrip';
import { useComps } from './use-comps';

/** The map stays in view above the whole list. `onClose` is for a phone, where this takes the deal's place. */
export function AllComps({ showsMap, onClose }: { showsMap: boolean; onClose?(): void }): ReactNode {
  const comps = useComps();
  const { selectedCompId } = useProgress();
  const list = useRef<LegendListRef>(null);
  const mapHeight = useWindowDimensions().height * (onClose ? 0.2 : 0.3);
  const selectedIndex = comps.findIndex(({ propertyId }) => propertyId === selectedCompId);
  useEffect(() => {
    if (selectedIndex >= 0) void list.current?.scrollIndexIntoView({ index: selectedIndex, animated: false });
  }, [selectedIndex]);

  return (
    <Column grow gap="none">
      <Column gap="none" style={{ paddingHorizontal: space.lg, paddingTop: onClose ? 0 : space.lg }}>
        {onClose && (
          <Row style={{ marginLeft: -space.md }}>
            <Button kind="quiet" icon={ChevronLeft} label="Back to the deal" onPress={onClose} />
          </Row>
        )}
        {showsMap && <CompMap comps={comps} height={mapHeight} />}
      </Column>
      <LegendList
        ref={list}
        data={comps}
        extraData={selectedCompId}
        keyExtractor={({ propertyId }) => propertyId}
        renderItem={({ item }) => <CompRow comp={item} isSelected={item.propertyId === selectedCompId} />}
        estimatedItemSize={82}
        recycleItems={false}
        style={{ flex: 1 }}
        contentContainerStyle={{ paddingLeft: space.lg, paddingRight: space.lg, paddingBottom: space.lg }}
        ListHeaderComponent={
          <CompsHeading count={comps.length}>
            <CompNotices />
            <PriceStrip comps={comps} />
          </CompsHeading>
        }
      />
    </Column>
  );
}
