import { withdrawApplication } from '@flipwright/core/api/loans';
import { formatTimestamp } from '@flipwright/core/calendar';
import { canWithdraw, isOpen, stillNeeded, type Application } from '@flipwright/core/loans';
import Mail from 'lucide-react-native/icons/mail';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { useIsOnline } from '@/api/connection';
import { showFailure, useApiMutation } from '@/ui/actions';
import { useUser } from '@/api/session';
import { ConfirmEmailNotice } from '@/features/accounts/ConfirmEmailNotice';
import { Button, Column, confirm, Disclosure, IconButton, Row, Section, Text, useTextScale } from '@/ui';
import { AnswerRows } from '../file/AnswerRows';
import { NeedRows } from '../file/NeedRows';
import { Timeline } from '../file/Timeline';
import { UploadRows } from '../file/UploadRows';
import { showApplication } from '../use-applications';
import { Standing } from './Standing';
import { TermsSection } from './TermsSection';

interface OverviewProps {
  application: Application;
  onMessage(): void;
}

const openLink = (url: string): void => void Linking.openURL(url).catch(showFailure);

function ExpertSection({ application: { expert }, onMessage }: OverviewProps): ReactNode {
  const textScale = useTextScale();
  if (!expert) return null;
  const { name, email, phone } = expert;
  return (
    <Section title="Your lending expert">
      <Row gap="none" wrap>
        <Column gap="none" grow style={{ minWidth: 190 * textScale }}>
          <Text variant="strong">{name}</Text>
          <Text variant="note" selectable>
            {[email, phone].filter(Boolean).join(' · ')}
          </Text>
        </Column>
        <Row gap="none">
          {phone && (
            <IconButton
              label={`Call ${name}`}
              icon={Phone}
              onPress={() => openLink(`tel:${phone.replace(/[^\d+]/g, '')}`)}
            />
          )}
          <IconButton label={`Email ${name}`} icon={Mail} onPress={() => openLink(`mailto:${email}`)} />
          <IconButton label={`Message ${name}`} icon={MessageSquare} onPress={onMessage} />
        </Row>
      </Row>
    </Section>
  );
}

function WithdrawButton({ id }: { id: string }): ReactNode {
  const withdrawal = useApiMutation(withdrawApplication, { onSuccess: showApplication });
  const withdraw = async (): Promise<void> => {
    const message = 'This cannot be undone, and any terms and letter end with it. You can apply again later.';
    if (await confirm({ title: 'Withdraw this application?', message, confirmLabel: 'Withdraw', isDestructive: true }))
      withdrawal.mutate({ id });
  };
  return (
    <Row>
      <Button
        kind="danger"
        label="Withdraw application"
        busy={withdrawal.isPending}
        disabled={!useIsOnline()}
        onPress={() => void withdraw()}
      />
    </Row>
  );
}

export function Overview({ application, onMessage }: OverviewProps): ReactNode {
  const { id, status, answers, pricing, consent } = application;
  const { emailConfirmed } = useUser();
  const needs = stillNeeded(application);
  return (
    <>
      <Standing application={application} />
      {!emailConfirmed && isOpen(status) && <ConfirmEmailNotice />}
      {needs.length > 0 && (
        <Section title="Still needed" gap="none">
          <NeedRows applicationId={id} needs={needs} />
          <UploadRows applicationId={id} />
        </Section>
      )}
      <TermsSection application={application} />
      <ExpertSection application={application} onMessage={onMessage} />
      <Section title="Timeline">
        <Timeline application={application} />
        <Disclosure title="What you submitted">
          <AnswerRows answers={answers} productName={pricing?.product.name} />
          {consent && <Text variant="note">{`On ${formatTimestamp(consent.at)} you confirmed: ${consent.text}`}</Text>}
        </Disclosure>
      </Section>
      {canWithdraw(status) && <WithdrawButton id={id} />}
    </>
  );
}
