import { getDeclineNotice, getLetter, getValuationCopy } from '@flipwright/core/api/loans';
import { formatDate } from '@flipwright/core/calendar';
import { hasLetter, isApproved, STATUS_LABELS, type Application, type ApplicationStatus } from '@flipwright/core/loans';
import { router } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { useIsOnline } from '@/api/connection';
import { useDownload } from '@/ui/actions';
import { Button, Column, Notice, Row, SampleBadge, space, Text, type ButtonProps } from '@/ui';
import { letterName } from '../file/PaperList';

const MEANINGS: Record<Exclude<ApplicationStatus, 'draft'>, string> = {
  submitted: 'We have your application. It goes to a lending expert as soon as one is available.',
  in_review: 'Your expert is looking at the deal, and will message you with any questions.',
  pre_approved: 'Send the letter with your offer. You are under no obligation.',
  conditionally_approved: 'The loan can be funded once its conditions are met.',
  funded: 'Your loan has been funded. Message your expert about draws.',
  declined: 'The lender has declined this application. You have the right to a copy of the valuation that was used.',
  withdrawn: 'You withdrew this application. You can start another at any time.',
};

/** Where the application stands, and the one thing to do about it. */
export function Standing({ application }: { application: Application }): ReactNode {
  const disabled = !useIsOnline();
  const [letter, notice, valuation] = [
    useDownload(getLetter),
    useDownload(getDeclineNotice),
    useDownload(getValuationCopy),
  ];
  const { id, kind, dealId, status, decline, isSample } = application;
  const [terms] = application.terms;
  const expiredOn = isApproved(status) && terms?.isExpired && formatDate(terms.validThrough);
  const download = ({ isPending, mutate }: typeof letter): Omit<ButtonProps, 'label'> => ({
    icon: Download,
    disabled,
    busy: isPending,
    onPress: () => mutate({ id }),
  });
  const checkLoans = (): void => router.push(dealId ? `/eligibility?dealId=${dealId}` : '/eligibility');
  return (
    <Column style={{ paddingTop: space.sm }}>
      <Column gap="xs">
        <Row wrap>
          <Text variant="title" aria-level={2} testID="application-status">
            {STATUS_LABELS[status]}
          </Text>
          {isSample && <SampleBadge />}
        </Row>
        {status !== 'draft' && !expiredOn && <Text tone="inkMuted">{MEANINGS[status]}</Text>}
      </Column>
      {expiredOn && (
        <Notice mood="caution" message={`Your terms ran out after ${expiredOn}. Message your expert for new ones.`} />
      )}
      {hasLetter(application) && <Button kind="primary" label={letterName(application)} {...download(letter)} />}
      {kind === 'pre_approval' && isApproved(status) && (
        <Button label="Offer accepted? Apply in full" onPress={checkLoans} />
      )}
      {decline && (
        <>
          <Notice title="Why it was declined" items={decline.reasons} />
          <Row wrap>
            <Button grow kind="primary" label="Decline notice" {...download(notice)} />
            <Button grow label="Valuation" {...download(valuation)} />
          </Row>
        </>
      )}
      {(status === 'withdrawn' || status === 'declined') && (
        <Button label="Check eligibility again" onPress={checkLoans} />
      )}
    </Column>
  );
}
