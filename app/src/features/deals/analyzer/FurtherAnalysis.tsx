import type { ReactNode } from 'react';
import { SecondOpinion } from '@/features/valuation/SecondOpinion';
import { Section } from '@/ui';
import { DealTools } from '../tools/DealTools';
import { useAnalyzer } from './store';
import { useFollowingWorksheet } from './use-following-worksheet';

export function FurtherAnalysis(): ReactNode {
  const { change } = useAnalyzer();
  const worksheet = useFollowingWorksheet();
  return (
    <>
      <SecondOpinion worksheet={worksheet} onChange={change} />
      <Section title="Before you offer" gap="none">
        <DealTools worksheet={worksheet} onChange={change} />
      </Section>
    </>
  );
}
