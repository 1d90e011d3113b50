import { splitFullAddress } from '@flipwright/core/addresses';
import { addressLabel, type Property, type Subject } from '@flipwright/core/properties';
import type { ReactNode } from 'react';
import { IMPORT_ACTION } from '@/features/imports/open-import';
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

const NEEDED_FACTS = { beds: 'beds', baths: 'baths', sqft: 'square feet', homeType: 'type' } as const;

function missingFacts(property: Property): string {
  const missing = (Object.keys(NEEDED_FACTS) as (keyof typeof NEEDED_FACTS)[]).filter(
    (fact) => property[fact] === null,
  );
  return missing
    .map((fact) => NEEDED_FACTS[fact])
    .join(', ')
    .replace(/, (?=[^,]*$)/, ' and ');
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
        <Notice message={`The record lacks this home's ${missingFacts(property)}. What you enter stays private.`} />
      )}
      {hasNoRecord && (
        <Notice
          message="No single record matches this address. What you enter stays private."
          actions={[IMPORT_ACTION]}
        />
      )}
      <FactsFields {...facts} />
    </Screen>
  );
}
