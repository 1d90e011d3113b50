import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Column, IconButton, space, TextField, type TextFieldProps } from '@/ui';

type Props = Omit<TextFieldProps, 'label'> & { label?: string };

const AS_TYPED = { autoCapitalize: 'none', autoCorrect: false, spellCheck: false } as const;

/** On the web this is a form element, by which password managers find their fields. */
export function FormFields({ children }: { children: ReactNode }): ReactNode {
  return (
    <Column role="form" gap="lg">
      {children}
    </Column>
  );
}

export function EmailField(props: Props): ReactNode {
  return <TextField label="Email" inputMode="email" autoComplete="username" {...AS_TYPED} {...props} />;
}

export function PasswordField({ isNew, ...props }: Props & { isNew?: boolean }): ReactNode {
  const [isShown, setIsShown] = useState(false);
  const toggle = (
    <View style={{ marginRight: -space.md }}>
      <IconButton
        label={isShown ? 'Hide typing' : 'Show typing'}
        icon={isShown ? EyeOff : Eye}
        tone="inkMuted"
        onPress={() => setIsShown(!isShown)}
      />
    </View>
  );
  return (
    <TextField
      label="Password"
      hint={isNew ? 'At least 8 characters.' : undefined}
      secureTextEntry={!isShown}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      suffix={toggle}
      {...AS_TYPED}
      {...props}
    />
  );
}

export function CodeField(props: Props): ReactNode {
  return <TextField label="Code" autoComplete="one-time-code" {...AS_TYPED} {...props} />;
}

export function AuthenticatorField(props: Props): ReactNode {
  return <CodeField label="6-digit code" inputMode="numeric" {...props} />;
}
