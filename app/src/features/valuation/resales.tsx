import type { SearchSubject } from '@flipwright/core/api/properties';
import { findResales, MAX_RESALE_LOOKUPS } from '@flipwright/core/api/valuation';
import type { UsableSale } from '@flipwright/core/properties';
import { resaleLine, type QuickResale } from '@flipwright/core/valuation';
import { useMemo, type ReactNode } from 'react';
import { useApiQuery } from '@/api/queries';
import { Badge, Row, Text } from '@/ui';

type Sale = Pick<UsableSale, 'propertyId' | 'saleDate'>;

/** Which of these sales were quick resales, by property id. It is empty while it loads, and offline. */
export function useResales(
  { propertyId, lat, lng }: Pick<SearchSubject, 'propertyId' | 'lat' | 'lng'>,
  sales: readonly Sale[],
): ReadonlyMap<string, QuickResale> {
  const input = useMemo(
    () => ({
      subject: { propertyId, lat, lng },
      propertyIds: sales.slice(0, MAX_RESALE_LOOKUPS).map((sale) => sale.propertyId),
    }),
    [propertyId, lat, lng, sales],
  );
  const { data } = useApiQuery(findResales, input, { enabled: sales.length > 0, keepPrevious: true });
  return useMemo(() => {
    const listed = new Set(sales.map((sale) => `${sale.propertyId} ${sale.saleDate}`));
    const resales = data?.resales.filter((resale) => listed.has(`${resale.propertyId} ${resale.soldOn}`));
    return new Map(resales?.map((resale) => [resale.propertyId, resale]));
  }, [data, sales]);
}

export function FlipMark({ resale }: { resale: QuickResale }): ReactNode {
  return (
    <Row align="flex-start">
      <Badge label="Flip" mood="accent" />
      <Text variant="note">{resaleLine(resale)}</Text>
    </Row>
  );
}
