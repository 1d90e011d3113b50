import { useEffect, type ReactNode } from 'react';
import { BackHandler, Platform } from 'react-native';
import { Button, Column, Text } from '@/ui';
import { FormFields } from '../fields';

interface StepProps {
  title: string;
  intro: string;
  onBack?(): void;
  children: ReactNode;
}

export function Step({ title, intro, onBack, children }: StepProps): ReactNode {
  useEffect(() => {
    if (!onBack || Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);

  return (
    <FormFields>
      <Column gap="xs">
        <Text variant="heading">{title}</Text>
        <Text tone="inkMuted">{intro}</Text>
      </Column>
      {children}
      {onBack && <Button kind="quiet" label="Back to sign-in" onPress={onBack} />}
    </FormFields>
  );
}
