import { router, useLocalSearchParams } from 'expo-router';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import ListChecks from 'lucide-react-native/icons/list-checks';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useUser } from '@/api/session';
import { StaffOnly } from '@/features/staff/StaffOnly';
import { useShortcuts } from '@/platform/shortcuts';
import { Button, EmptyState, IconButton, makeStyles, Row, Screen, space, useIsWide, useTextScale } from '@/ui';
import { FILE_TABS, LoanFilePane, type FileTab } from './LoanFilePane';
import { QueueList } from './QueueList';
import { useSelection } from './SelectionBar';
import { useQueue } from './use-queue';

const LIST_WIDTH = 344;
const KEYS_HINT = 'J and K move through the queue, / searches it, and 1 to 5 switch between a file’s tabs.';

function StaffQueue(): ReactNode {
  const styles = useStyles();
  const isWide = useIsWide();
  const textScale = useTextScale();
  const isAdmin = useUser().role === 'admin';
  const { id: openId, ...startingFilter } = useLocalSearchParams<{ id?: string }>();
  const queue = useQueue(startingFilter, openId);
  const selection = useSelection();
  const [tab, setTab] = useState<FileTab>('overview');

  function open(id: string | undefined): void {
    if (!id) return;
    if (isWide || openId) router.setParams({ id });
    // On a phone the file is a screen above the list, and takes the filter along for its Next button.
    else router.push({ pathname: '/staff/queue', params: { ...queue.filter, id } });
  }
  const [openPrevious, openNext] = [() => open(queue.previousId), () => open(queue.nextId)];
  useShortcuts({
    j: openNext,
    k: openPrevious,
    ...Object.fromEntries(FILE_TABS.map((each, index) => [index + 1, () => setTab(each)])),
  });

  const showsList = isWide || !openId;
  const list = <QueueList queue={queue} selection={selection} openId={openId} onOpen={open} />;
  const file = openId && <LoanFilePane key={openId} id={openId} tab={tab} onChangeTab={setTab} />;
  const selecting = {
    icon: selection.ids ? X : ListChecks,
    label: selection.ids ? 'Stop selecting' : 'Assign several',
    onPress: () => selection.set(selection.ids ? null : []),
  };
  const actions = (
    <>
      {isAdmin && showsList && (isWide ? <Button kind="quiet" {...selecting} /> : <IconButton {...selecting} />)}
      {openId && (
        <IconButton label="Previous application" icon={ChevronUp} disabled={!queue.previousId} onPress={openPrevious} />
      )}
      {openId && <IconButton label="Next application" icon={ChevronDown} disabled={!queue.nextId} onPress={openNext} />}
    </>
  );

  const nothingOpen = (
    <EmptyState
      icon={FolderOpen}
      title="No application is open"
      message={KEYS_HINT}
      action={queue.nextId ? { label: 'Open the next application', onPress: openNext } : undefined}
    />
  );

  // One tree for both widths, so that turning a tablet keeps an open form.
  return (
    <Screen
      title={showsList ? 'Staff queue' : 'Application'}
      backTo={isWide ? undefined : openId ? '/staff/queue' : '/profile'}
      actions={actions}
      width="wide"
      scrolls={false}
    >
      <Row grow gap="none" align="stretch" style={isWide && styles.desk}>
        {showsList && (
          <View style={isWide ? [styles.sideList, { width: LIST_WIDTH * textScale }] : styles.pane}>{list}</View>
        )}
        {(isWide || !showsList) && <View style={[styles.pane, isWide && styles.sideFile]}>{file || nothingOpen}</View>}
      </Row>
    </Screen>
  );
}

export function QueueScreen(): ReactNode {
  return (
    <StaffOnly>
      <StaffQueue />
    </StaffOnly>
  );
}

const useStyles = makeStyles((colors) => ({
  desk: { borderTopWidth: 1, borderTopColor: colors.rule },
  pane: { flex: 1, minWidth: 0 },
  sideList: { paddingTop: space.md, borderRightWidth: 1, borderRightColor: colors.rule },
  sideFile: { paddingTop: space.md },
}));
