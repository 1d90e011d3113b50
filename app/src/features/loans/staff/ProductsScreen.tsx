import { listAllProducts } from '@flipwright/core/api/loan-products';
import { MIN_CREDIT_LABELS, type LoanProduct } from '@flipwright/core/loans';
import Landmark from 'lucide-react-native/icons/landmark';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useApiQuery } from '@/api/queries';
import { AdminScreen } from '@/features/staff/AdminScreen';
import { Badge, Button, Column, EmptyState, ListRow, Notice, QueryView } from '@/ui';
import { priceLine } from '../wording';
import { ProductSheet } from './ProductSheet';

function summaryOf(product: LoanProduct): string {
  const { maxLtcPct, maxArvPct, minFlips, minCreditBand, states } = product;
  return [
    priceLine(product),
    `Up to ${maxLtcPct}% of cost and ${maxArvPct}% of ARV`,
    `${minFlips}+ flips · credit: ${MIN_CREDIT_LABELS[minCreditBand].toLowerCase()} · ${states.join(', ') || 'every state'}`,
  ].join('\n');
}

function Standing({ product: { active, isSample } }: { product: LoanProduct }): ReactNode {
  return (
    <Column gap="xs" align="flex-end">
      {isSample && <Badge label="Sample" mood="caution" />}
      {!active && <Badge label="Not offered" />}
    </Column>
  );
}

export function ProductsScreen(): ReactNode {
  const list = useApiQuery(listAllProducts, {});
  const [editing, setEditing] = useState<{ product?: LoanProduct } | null>(null);
  return (
    <AdminScreen
      title="Loan products"
      onRefresh={list.refetch}
      actions={
        <Button kind="quiet" icon={Plus} label="Add" spokenLabel="Add a product" onPress={() => setEditing({})} />
      }
    >
      <QueryView query={list}>
        {({ products }) => (
          <Column gap="none">
            {products.some(({ isSample, active }) => isSample && active) && (
              <Notice
                mood="caution"
                message="Sample products have invented pricing, and letters that rest on one are stamped SAMPLE. Edit each to your own terms, or stop offering it."
              />
            )}
            {products.map((product) => (
              <ListRow
                key={product.id}
                title={product.name}
                detail={summaryOf(product)}
                trailing={<Standing product={product} />}
                onPress={() => setEditing({ product })}
              />
            ))}
            {products.length === 0 && (
              <EmptyState
                icon={Landmark}
                title="No products yet"
                message="Members see their eligibility for each product that you offer."
                action={{ label: 'Add the first', onPress: () => setEditing({}) }}
              />
            )}
          </Column>
        )}
      </QueryView>
      {editing && <ProductSheet {...editing} onClose={() => setEditing(null)} />}
    </AdminScreen>
  );
}
