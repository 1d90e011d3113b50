import { splitFullAddress } from '@flipwright/core/addresses';
import { addressLabel, type Property, type Subject } from '@flipwright/core/properties';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button, Notice, Screen, useLeaveGuard } from '@/ui';
import { FactsFields } from './FactsFields';
import { useFactsForm } from './use-facts-form';

interface FactsScreenProps {
  /** A record that lacks a fact which the analysis needs. */
  property?: Property;
  typedAddress: string;
  hasNoRecord: boolean;
  onDone(subject: Subject): void;
}

export function FactsScreen({ property, typedAddress, hasNoRecord, onDone }: FactsScreenProps): ReactNode {
  const facts = useFactsForm(
    property ? { ...property, propertyId: property.id } : splitFullAddress(typedAddress),
    onDone,
  );
  const { dirty, isSubmitting, submit } = facts.form;
  useLeaveGuard(dirty);
  return (
    <Screen
      title="Enter the facts"
      subtitle={property && addressLabel(property)}
      backTo="/"
      footer={<Button kind="primary" label="Analyze" busy={isSubmitting} onPress={submit} />}
    >
      {property && (
        <Notice message="The record of this home lacks a fact that the analysis needs. What you enter stays private." />
      )}
      {hasNoRecord && (
        <Notice
          message="No single record matches this address. What you enter stays private."
          actions={[{ label: 'Import sales from this market', onPress: () => router.push('/data/import') }]}
        />
      )}
      <FactsFields {...facts} />
    </Screen>
  );
}
