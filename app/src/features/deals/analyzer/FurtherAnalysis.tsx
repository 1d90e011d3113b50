import type { ReactNode } from 'react';
import { SecondOpinion } from '@/features/valuation/SecondOpinion';
import { Section } from '@/ui';
import { DealTools } from '../tools';
import { useCompArv } from '../use-analysis';
import { useAnalyzer } from './store';
import { useFollowingWorksheet } from './use-following-worksheet';

export function FurtherAnalysis(): ReactNode {
  const { change } = useAnalyzer();
  const worksheet = useFollowingWorksheet();
  const compArv = useCompArv(worksheet);
  return (
    <>
      <SecondOpinion worksheet={worksheet} compArv={compArv} onChange={change} />
      <Section title="Before you offer" gap="none">
        <DealTools worksheet={worksheet} onChange={change} />
      </Section>
    </>
  );
}
