import { beginSecondFactor, turnOnSecondFactor } from '@flipwright/core/api/account';
import type { OutputOf } from '@flipwright/core/api/endpoint';
import { useState, type ReactNode } from 'react';
import { Linking, Platform } from 'react-native';
import { call } from '@/api/client';
import { Button, Row, Section, showToast, Text, useForm } from '@/ui';
import { AuthenticatorField, FormFields, PasswordField } from '../fields';
import { SubmitButton } from '../SubmitButton';
import { CODE_FONT } from './code-font';
import { CopyButton } from './CopyButton';
import { QrCode } from './QrCode';

type Enrollment = OutputOf<typeof beginSecondFactor>;

interface SetupProps {
  onTurnedOn(recoveryCodes: string[]): void;
}

function AddToApp({
  enrollment: { key, uri, qrRows },
  onTurnedOn,
}: SetupProps & { enrollment: Enrollment }): ReactNode {
  const form = useForm({
    schema: turnOnSecondFactor.input,
    initialValues: { secondFactorCode: '' },
    onSubmit: async (input) => onTurnedOn((await call(turnOnSecondFactor, input)).recoveryCodes),
  });
  const openApp = (): void =>
    void Linking.openURL(uri).catch(() => showToast('No authenticator app was found. Install one, then try again.'));
  return (
    <>
      <Section title="1. Add Flipwright to the app">
        <Text>Scan this with your authenticator app, or enter the key in it.</Text>
        <QrCode rows={qrRows} label="QR code of your key" />
        <Text selectable align="center" variant="label" testID="authenticator-key" style={CODE_FONT}>
          {key.replace(/(.{4})(.{4})(.{4})(.{4})/g, '$1 $2 $3 $4\n').trim()}
        </Text>
        <Row>
          <CopyButton label="Copy key" text={key} />
          {Platform.OS !== 'web' && <Button grow label="Open the app" onPress={openApp} />}
        </Row>
      </Section>
      <Section title="2. Enter its code">
        <FormFields>
          <AuthenticatorField
            hint="Turning it on signs out your other devices."
            onSubmitEditing={form.submit}
            {...form.field('secondFactorCode')}
          />
          <SubmitButton label="Turn on" form={form} />
        </FormFields>
      </Section>
    </>
  );
}

export function Setup({ onTurnedOn }: SetupProps): ReactNode {
  const [enrollment, setEnrollment] = useState<Enrollment | null>(null);
  const form = useForm({
    schema: beginSecondFactor.input,
    initialValues: { password: '' },
    onSubmit: async (input) => setEnrollment(await call(beginSecondFactor, input)),
  });
  if (enrollment) return <AddToApp enrollment={enrollment} onTurnedOn={onTurnedOn} />;
  return (
    <FormFields>
      <Text>
        With two-step sign-in, your password alone does not open your account. You also enter a code from an
        authenticator app on your phone.
      </Text>
      <PasswordField onSubmitEditing={form.submit} {...form.field('password')} />
      <SubmitButton label="Set it up" form={form} />
    </FormFields>
  );
}
