import type { Worksheet } from '@flipwright/core/deals';
import { memo, useDeferredValue, type ReactNode } from 'react';
import { SecondOpinion } from '@/features/valuation/SecondOpinion';
import { Section } from '@/ui';
import { DealTools } from '../tools';
import { useAnalyzer, useWorksheet } from './store';

const SettledOpinion = memo(SecondOpinion);

export function FurtherAnalysis(): ReactNode {
  const { change } = useAnalyzer();
  const worksheet: Worksheet = { ...useWorksheet() };
  return (
    <>
      <SettledOpinion worksheet={useDeferredValue(worksheet)} onChange={change} />
      <Section title="Before you offer" gap="none">
        <DealTools worksheet={worksheet} onChange={change} />
      </Section>
    </>
  );
}
