import { getLoanFile, type LoanFile } from '@flipwright/core/api/loan-staff';
import FolderX from 'lucide-react-native/icons/folder-x';
import { useRef, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { hasErrorCode } from '@/api/client';
import { useApiQuery } from '@/api/queries';
import { Column, EmptyState, QueryView, Section, space, useIsCramped, useIsWide, ViewTabs } from '@/ui';
import { BottomBar } from '@/ui/Footer';
import { DocumentList } from '../file/DocumentList';
import { MessageComposer } from '../file/MessageComposer';
import { MessageList } from '../file/MessageList';
import { PaperList } from '../file/PaperList';
import { useLiveInterval } from '../polling';
import { Conditions } from './Conditions';
import type { FileProps } from './file-changes';
import { FileActions, hasActions } from './FileActions';
import { FileHeader } from './FileHeader';
import { Notes } from './Notes';
import { Overview } from './Overview';
import { ValueReview } from './ValueReview';

export const FILE_TABS = ['overview', 'value', 'documents', 'messages', 'notes'] as const;
export type FileTab = (typeof FILE_TABS)[number];

function tabLabels({ unread, notes, documents }: LoanFile, isWide: boolean): Record<FileTab, string> {
  const counted = (label: string, count: number): string => (count > 0 ? `${label} (${count})` : label);
  return {
    overview: isWide ? 'Overview' : 'Loan',
    value: 'Value',
    documents: isWide ? counted('Documents', documents.length) : 'Files',
    messages: counted('Messages', unread),
    notes: counted('Notes', isWide ? notes.length : 0),
  };
}

function Paperwork({ file }: FileProps): ReactNode {
  return (
    <>
      <Conditions file={file} />
      <Section title="Documents" gap="none">
        <DocumentList application={file} side="staff" />
      </Section>
      <Section title="Letters and notices" gap="none">
        <PaperList application={file} />
      </Section>
    </>
  );
}

const TAB_VIEWS: Record<FileTab, (props: FileProps) => ReactNode> = {
  overview: Overview,
  value: ValueReview,
  documents: Paperwork,
  messages: ({ file }) => <MessageList application={file} side="staff" />,
  notes: Notes,
};

interface TabProps {
  tab: FileTab;
  onChangeTab(tab: FileTab): void;
}

function OpenFile({ file, tab, onChangeTab }: FileProps & TabProps): ReactNode {
  const isWide = useIsWide();
  const isCramped = useIsCramped();
  const scroller = useRef<ScrollView>(null);
  const labels = tabLabels(file, isWide);
  const TabView = TAB_VIEWS[tab];
  const isMessaging = tab === 'messages' && !file.closedAt;
  return (
    <>
      <Column gap="xs" style={{ paddingHorizontal: space.lg }}>
        {!isCramped && <FileHeader file={file} />}
        <ViewTabs
          label="Parts of the application"
          options={FILE_TABS.map((value) => ({ value, label: labels[value] }))}
          value={tab}
          onChange={onChangeTab}
        />
      </Column>
      <ScrollView
        key={tab}
        ref={scroller}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        onContentSizeChange={() => tab === 'messages' && scroller.current?.scrollToEnd({ animated: false })}
      >
        <Column gap="xl" style={{ padding: space.lg, paddingBottom: space.xl }}>
          {isCramped && <FileHeader file={file} />}
          <TabView file={file} />
        </Column>
      </ScrollView>
      {(isMessaging || hasActions(file)) && (
        <BottomBar>{isMessaging ? <MessageComposer applicationId={file.id} /> : <FileActions file={file} />}</BottomBar>
      )}
    </>
  );
}

export function LoanFilePane({ id, ...tabs }: TabProps & { id: string }): ReactNode {
  const query = useApiQuery(getLoanFile, { id }, { refetchInterval: useLiveInterval() });
  if (hasErrorCode(query.error, 'not_found'))
    return (
      <EmptyState
        icon={FolderX}
        title="This is not in your queue"
        message="It may have been assigned to someone else, or deleted."
      />
    );
  return <QueryView query={query}>{(file) => <OpenFile file={file} {...tabs} />}</QueryView>;
}
