import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import { ButtonsFill } from './Button';
import { Row } from './layout';
import { useIsWide } from './theme';

/** The buttons under a screen or a sheet. They fill the width of a phone, and keep to the right on a desktop. */
export function Footer(props: ViewProps): ReactNode {
  return (
    <ButtonsFill value={!useIsWide()}>
      <Row justify="flex-end" wrap {...props} />
    </ButtonsFill>
  );
}
