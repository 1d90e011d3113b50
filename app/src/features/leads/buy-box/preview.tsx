import type { OutputOf } from '@flipwright/core/api/endpoint';
import { previewBuyBox } from '@flipwright/core/api/leads';
import { buyBoxSchema, LIMIT_LABELS, STARTING_BUY_BOX, type BuyBox } from '@flipwright/core/leads';
import { formatCount, formatNumber } from '@flipwright/core/money';
import { useQuery } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback, type ReactNode } from 'react';
import { apiQuery, refresh } from '@/api/queries';
import { IMPORT_ACTION } from '@/features/imports/open-import';
import {
  Column,
  makeStyles,
  Notice,
  ProgressBar,
  radius,
  Row,
  SampleBadge,
  Section,
  space,
  Text,
  useDebounced,
} from '@/ui';

/** The count, or why there is none. */
type LivePreview = OutputOf<typeof previewBuyBox> | string;

export function usePreview(values: BuyBox): LivePreview {
  const settled = useDebounced(values, 200);
  const { data: box } = buyBoxSchema.safeParse({ ...settled, alertsOn: false });
  const query = useQuery({
    ...apiQuery(previewBuyBox, box ?? STARTING_BUY_BOX, { enabled: !!box, keepPrevious: true, staleTime: 0 }),
    refetchInterval: ({ state }) => (state.data?.isScanning ? 1000 : false),
  });
  // The editor stays mounted beneath the assumptions and the import, both of which change the count.
  useFocusEffect(useCallback(() => void refresh(previewBuyBox), []));
  if (!box) {
    const hasArea = settled.zips.length > 0 || settled.centerLat !== null;
    return hasArea ? 'Complete the fields to see what matches.' : 'Choose an area to see what matches.';
  }
  return query.error ? 'The count is unavailable right now.' : (query.data ?? 'Counting…');
}

function adviceOn({ listingCount, withoutComps, limits: [worst], isScanning }: Exclude<LivePreview, string>): string {
  if (isScanning && listingCount === 0) return 'Listings are still being valued…';
  if (listingCount === 0) return 'No open listings are on record in this area.';
  const listings = formatCount(listingCount, 'listing');
  if (withoutComps === listingCount) return `No comps were found for ${listings}.`;
  return worst
    ? `${LIMIT_LABELS[worst.limit]} removes the most: ${formatNumber(worst.removes)} of ${listings}.`
    : `Your limits remove none of ${listings}.`;
}

export function PreviewCount({ preview }: { preview: LivePreview }): ReactNode {
  const isCounted = typeof preview !== 'string';
  return (
    <Column role="status" gap="none" justify="center" style={useStyles().count}>
      {isCounted && (
        <Row justify="space-between" gap="none" wrap>
          <Text variant="strong">
            {formatCount(preview.leadCount, 'lead')} · {formatNumber(preview.offerCount)} worth an offer
          </Text>
          {preview.isSample && <SampleBadge />}
        </Row>
      )}
      <Text variant="note">{isCounted ? adviceOn(preview) : preview}</Text>
    </Column>
  );
}

export function LimitCosts({ preview }: { preview: LivePreview }): ReactNode {
  if (typeof preview === 'string' || preview.limits.length === 0) return null;
  return (
    <Section title="What each limit removes">
      {preview.limits.map(({ limit, removes, removesAlone }) => (
        <Column key={limit} gap="xs">
          <Row justify="space-between">
            <Text>{LIMIT_LABELS[limit]}</Text>
            <Text>
              {formatNumber(removes)} of {formatNumber(preview.listingCount)}
            </Text>
          </Row>
          <ProgressBar label={LIMIT_LABELS[limit] + ' removes'} share={removes / preview.listingCount} />
          {removesAlone > 0 && (
            <Text variant="note">{formatCount(removesAlone, 'listing misses', 'listings miss')} only this.</Text>
          )}
        </Column>
      ))}
    </Section>
  );
}

export function MissingData({ preview }: { preview: LivePreview }): ReactNode {
  if (typeof preview === 'string' || preview.isScanning) return null;
  if (preview.listingCount === 0)
    return (
      <Notice
        message="Leads come from listings that you import, such as a Redfin download of homes for sale."
        actions={[IMPORT_ACTION]}
      />
    );
  if (preview.withoutComps === 0 || preview.isSample) return null;
  const listings = formatCount(preview.withoutComps, 'listing has', 'listings have');
  return (
    <Notice
      message={`${listings} no comps, and cannot become leads until sold homes nearby are imported.`}
      actions={[IMPORT_ACTION]}
    />
  );
}

const useStyles = makeStyles((colors) => ({
  count: {
    minHeight: 58,
    paddingVertical: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.control,
    backgroundColor: colors.accentWash,
  },
}));
