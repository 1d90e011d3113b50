import { hasPoint } from '@flipwright/core/geo';
import { addressLabel } from '@flipwright/core/properties';
import { useFocusEffect } from 'expo-router';
import Binoculars from 'lucide-react-native/icons/binoculars';
import { useCallback, useState, type ReactNode } from 'react';
import { BackHandler, ScrollView } from 'react-native';
import { BLOCK_ON_WEB } from '@/platform/block';
import { CAN_SHOW_MAP } from '@/ui/map/PinMap';
import { Column, IconButton, Row, Screen, space, useIsCramped, useIsWide } from '@/ui';
import { AnalyzerMenu } from './AnalyzerMenu';
import { AllComps } from './comps/AllComps';
import { OldCompsNotice, SearchFailure } from './comps/CompNotices';
import { CompSheets } from './comps/CompSheets';
import { CompsPreview } from './comps/CompsPreview';
import { Costs } from './Costs';
import { DealInputs } from './DealInputs';
import { SubjectFacts } from './facts/SubjectFacts';
import { FurtherAnalysis } from './FurtherAnalysis';
import { ResultBar } from './ResultBar';
import { SaveButtons } from './SaveButtons';
import { AnalyzerContext, useWorksheet, type AnalyzerStore } from './store';
import { openStreetView } from './street-view';

function DealPane({ children: comps }: { children?: ReactNode }): ReactNode {
  return (
    // As a flex box, Chromium takes five times as long to lay this out again when one figure changes.
    <ScrollView keyboardShouldPersistTaps="handled" style={BLOCK_ON_WEB}>
      <Column gap="lg" style={{ padding: space.lg, paddingTop: space.sm }}>
        {useIsCramped() && <ResultBar />}
        <SubjectFacts />
        <SearchFailure />
        <OldCompsNotice />
        <DealInputs />
        {comps}
        <Costs />
        <FurtherAnalysis />
      </Column>
    </ScrollView>
  );
}

function Panes({ showsMap }: { showsMap: boolean }): ReactNode {
  const isWide = useIsWide();
  const [wantsAllComps, setWantsAllComps] = useState(false);
  const showsOnlyComps = wantsAllComps && !isWide;
  useFocusEffect(
    useCallback(() => {
      if (!showsOnlyComps) return undefined;
      const backButton = BackHandler.addEventListener('hardwareBackPress', () => {
        setWantsAllComps(false);
        return true;
      });
      return () => backButton.remove();
    }, [showsOnlyComps]),
  );

  return (
    <Row gap="none" align="stretch" style={{ flex: 1 }}>
      <Column grow style={showsOnlyComps && { display: 'none' }}>
        <DealPane>
          {!isWide && !showsOnlyComps && <CompsPreview showsMap={showsMap} onShowAll={() => setWantsAllComps(true)} />}
        </DealPane>
      </Column>
      {(isWide || showsOnlyComps) && (
        <AllComps showsMap={showsMap} onClose={isWide ? undefined : () => setWantsAllComps(false)} />
      )}
    </Row>
  );
}

function AnalyzerPage({ showsMap }: { showsMap: boolean }): ReactNode {
  const { subject } = useWorksheet();
  return (
    <Screen
      title={subject.address || 'Home with no address'}
      subtitle={[addressLabel({ ...subject, address: '' }), subject.zip].filter(Boolean).join(' ')}
      backTo="/"
      width="wide"
      scrolls={false}
      actions={
        <>
          {hasPoint(subject) && !subject.isSample && !subject.isApproximate && (
            <IconButton
              label="See this home in Street View"
              icon={Binoculars}
              onPress={() => openStreetView(subject)}
            />
          )}
          <AnalyzerMenu />
        </>
      }
      pinned={!useIsCramped() && <ResultBar />}
      footer={<SaveButtons />}
    >
      <Panes showsMap={showsMap && CAN_SHOW_MAP} />
      <CompSheets />
    </Screen>
  );
}

export function Analyzer({ store, showsMap }: { store: AnalyzerStore; showsMap: boolean }): ReactNode {
  return (
    <AnalyzerContext value={store}>
      <AnalyzerPage showsMap={showsMap} />
    </AnalyzerContext>
  );
}
