import { createPost, getMembership } from '@flipwright/core/api/community';
import { getDeal, listDeals } from '@flipwright/core/api/deals';
import {
  postFormSchema,
  shareDeal,
  suggestDisplayName,
  type PostForm,
  type SharedDeal,
} from '@flipwright/core/community';
import { stateSchema } from '@flipwright/core/geo';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { call } from '@/api/client';
import { useIsOnline } from '@/api/connection';
import { refresh, useApiQuery } from '@/api/queries';
import { useUser } from '@/api/session';
import { useRequestId } from '@/api/use-request-id';
import { ConfirmEmailNotice } from '@/features/accounts/ConfirmEmailNotice';
import { Button, Checkbox, Column, Notice, QueryView, Screen, Section, Select, useForm, useLeaveGuard } from '@/ui';
import { PostFields } from './fields';
import { usePosting } from './MembershipSheet';
import { PostView } from './PostView';
import { showThread } from './thread-changes';

function Preview({ words: { title, body }, deal }: { words: PostForm; deal: SharedDeal | null }): ReactNode {
  const { id, name, role, flipsCompleted } = useUser();
  const [createdAt] = useState(() => new Date().toISOString());
  const displayName = useApiQuery(getMembership, {}).data?.displayName ?? suggestDisplayName(name);
  const author = { id, displayName, flipsCompleted, isExpert: role === 'expert' };
  return (
    <PostView
      post={{
        title: title.trim() || 'Your question',
        body: body.trim(),
        deal,
        author,
        createdAt,
        editedAt: null,
        isSample: false,
      }}
    />
  );
}

export function NewPostScreen(): ReactNode {
  const user = useUser();
  const isOnline = useIsOnline();
  const request = useRequestId();
  const [dealId, setDealId] = useState(useLocalSearchParams<{ dealId?: string }>().dealId ?? '');
  const [isExact, setIsExact] = useState(false);
  const [postedId, setPostedId] = useState<string | null>(null);
  const deals = useApiQuery(listDeals, {}).data?.deals ?? [];
  const chosen = useApiQuery(getDeal, { id: dealId }, { enabled: dealId !== '', staleTime: 0 });
  const deal = chosen.data;
  const shared = useMemo(() => (deal ? shareDeal(deal.worksheet, isExact) : null), [deal, isExact]);

  const form = useForm({
    schema: postFormSchema,
    initialValues: { title: '', body: '', state: user.state } as PostForm,
    async onSubmit(words) {
      const post = { ...words, deal: deal && { id: deal.id, version: deal.version, isExact } };
      const id = request.idFor(post);
      await showThread(await call(createPost, { id, ...post }).finally(() => deal && refresh(getDeal)));
      setPostedId(id);
    },
  });
  const posting = usePosting(form);
  useLeaveGuard(!postedId && form.values.title + form.values.body !== '');
  // After a render, so that the guard above has let go.
  useEffect(() => void (postedId && router.replace(`/community/${postedId}`)), [postedId]);

  const { setFieldValue } = form;
  const dealState = stateSchema.safeParse(deal?.worksheet.subject.state).data;
  useEffect(() => void (dealState && setFieldValue('state', dealState, false)), [dealState, setFieldValue]);

  function chooseDeal(chosenId: string): void {
    setDealId(chosenId);
    setIsExact(false);
  }
  const dealOptions = deals
    .filter((each) => each.id === dealId || each.status !== 'archived')
    .map((each) => ({ value: each.id, label: each.label }));
  const footer = (
    <Button
      kind="primary"
      label="Post"
      busy={form.isSubmitting}
      disabled={!isOnline || (dealId !== '' && !shared)}
      onPress={posting.post}
    />
  );

  return (
    <Screen title={dealId ? 'Post a deal' : 'Ask a question'} backTo="/community" footer={footer}>
      <Column gap="lg">
        <PostFields form={form} isDeal={dealId !== ''} />
        {(dealOptions.length > 0 || dealId !== '') && (
          <Select
            label="Deal"
            options={[{ value: '', label: 'None, just a question' }, ...dealOptions]}
            value={dealId}
            onChange={chooseDeal}
          />
        )}
        {dealId !== '' && (
          <Checkbox
            label="Show the address, exact figures and comps"
            hint="Any member could then find the home and bid on it. Even without this, a price that is rare in its city can give a home away. Your loan is never shown."
            value={isExact}
            onChange={setIsExact}
          />
        )}
        <ConfirmEmailNotice />
      </Column>
      <Section title="What others will see">
        {dealId === '' ? (
          <Preview words={form.values} deal={null} />
        ) : (
          <QueryView query={chosen}>
            {() =>
              shared ? (
                <Preview words={form.values} deal={shared} />
              ) : (
                <Notice mood="caution" message="Give this deal a purchase price and an ARV before you post it." />
              )
            }
          </QueryView>
        )}
      </Section>
      {posting.termsSheet}
    </Screen>
  );
}
