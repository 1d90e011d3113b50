import type { LoanFile } from '@flipwright/core/api/loan-staff';
import { isApproved, isOpen, staffMovesFrom, type ApplicationStatus } from '@flipwright/core/loans';
import { useState, type ReactNode } from 'react';
import { useIsOnline } from '@/api/connection';
import { Button } from '@/ui';
import { Footer } from '@/ui/Footer';
import { AssignSheet } from './AssignSheet';
import type { FileProps } from './file-changes';
import { StatusSheet } from './StatusSheet';
import { TermsSheet } from './TermsSheet';

type Step = 'assign' | 'terms' | 'status' | ApplicationStatus;

export function hasActions({ status }: LoanFile): boolean {
  return isOpen(status);
}

function likeliestStep({ status, terms: [terms] }: LoanFile): { label: string; step: Step } {
  if (status === 'submitted') return { label: 'Assign', step: 'assign' };
  if (!terms || terms.isExpired) return { label: 'Issue terms', step: 'terms' };
  return isApproved(status) ? { label: 'Mark funded', step: 'funded' } : { label: 'Pre-approve', step: 'pre_approved' };
}

export function FileActions({ file }: FileProps): ReactNode {
  const disabled = !useIsOnline();
  const [step, setStep] = useState<Step | null>(null);
  const likeliest = likeliestStep(file);
  const sheet = { file, onClose: () => setStep(null) };
  return (
    <Footer>
      {staffMovesFrom(file.status).length > 0 && (
        <Button label="Change status" disabled={disabled} onPress={() => setStep('status')} />
      )}
      <Button kind="primary" label={likeliest.label} disabled={disabled} onPress={() => setStep(likeliest.step)} />
      {step === 'assign' ? (
        <AssignSheet applications={[file]} onClose={sheet.onClose} />
      ) : step === 'terms' ? (
        <TermsSheet {...sheet} />
      ) : (
        step && <StatusSheet {...sheet} suggested={step === 'status' ? null : step} />
      )}
    </Footer>
  );
}
