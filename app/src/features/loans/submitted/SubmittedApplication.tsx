import { getApplication, listApplications } from '@flipwright/core/api/loans';
import { KIND_LABELS, VALUATION_RIGHT, type Application } from '@flipwright/core/loans';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { refresh } from '@/api/queries';
import { Column, Screen, Section, space, Text, ViewTabs } from '@/ui';
import { DocumentList } from '../file/DocumentList';
import { MessageComposer } from '../file/MessageComposer';
import { MessageList } from '../file/MessageList';
import { PaperList } from '../file/PaperList';
import { homeLabel } from '../wording';
import { Overview } from './Overview';

type Tab = 'status' | 'documents' | 'messages';
const NEAR_END = 120;

/** Follows new messages, unless the reader has scrolled back. */
function Conversation({ application }: { application: Application }): ReactNode {
  const scroller = useRef<ScrollView>(null);
  const isAtEnd = useRef(true);
  const lastOffset = useRef(0);
  const follow = (): void => void (isAtEnd.current && scroller.current?.scrollToEnd({ animated: false }));
  return (
    <ScrollView
      ref={scroller}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ padding: space.lg }}
      onLayout={follow}
      onContentSizeChange={follow}
      scrollEventThrottle={100}
      onScroll={({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) => {
        const isNearEnd = contentSize.height - contentOffset.y - layoutMeasurement.height < NEAR_END;
        if (isNearEnd || contentOffset.y < lastOffset.current) isAtEnd.current = isNearEnd;
        lastOffset.current = contentOffset.y;
      }}
    >
      <MessageList application={application} side="borrower" />
    </ScrollView>
  );
}

function Documents({ application }: { application: Application }): ReactNode {
  return (
    <>
      <DocumentList application={application} side="borrower" />
      <Column>
        <Section title="Letters and notices" gap="none">
          <PaperList application={application} />
        </Section>
        <Text variant="note">{VALUATION_RIGHT}</Text>
      </Column>
    </>
  );
}

export function SubmittedApplication({ application }: { application: Application }): ReactNode {
  const [tab, setTab] = useState<Tab>('status');
  const { id, kind, reference, status, unread } = application;
  useEffect(() => void refresh(listApplications), [status, unread]);
  const options = [
    { value: 'status', label: 'Status' },
    { value: 'documents', label: 'Documents' },
    { value: 'messages', label: unread > 0 && tab !== 'messages' ? `Messages (${unread})` : 'Messages' },
  ] as const;
  return (
    <Screen
      title={homeLabel(application)}
      subtitle={`${KIND_LABELS[kind]} ${reference}`}
      backTo="/loans"
      pinned={<ViewTabs label="Application" options={options} value={tab} onChange={setTab} />}
      scrolls={tab !== 'messages'}
      footer={tab === 'messages' && <MessageComposer applicationId={id} />}
      onRefresh={() => refresh(getApplication)}
    >
      {tab === 'status' && <Overview application={application} onMessage={() => setTab('messages')} />}
      {tab === 'documents' && <Documents application={application} />}
      {tab === 'messages' && <Conversation application={application} />}
    </Screen>
  );
}
