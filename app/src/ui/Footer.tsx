import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ButtonsFill } from './Button';
import { Row } from './layout';
import { makeStyles, space, useIsWide } from './theme';

/** The buttons under a screen or a sheet. They fill the width of a phone, and keep to the right on a desktop. */
export function Footer(props: ViewProps): ReactNode {
  return (
    <ButtonsFill value={!useIsWide()}>
      <Row justify="flex-end" wrap {...props} />
    </ButtonsFill>
  );
}

/** The ruled strip at the foot of a pane, clear of the home bar. */
export function BottomBar({ style, ...props }: ViewProps): ReactNode {
  const paddingBottom = space.sm + useSafeAreaInsets().bottom;
  return <View style={[useStyles().bar, { paddingBottom }, style]} {...props} />;
}

const useStyles = makeStyles((colors) => ({
  bar: {
    paddingTop: space.sm,
    paddingHorizontal: space.lg,
    backgroundColor: colors.surface,
    borderTopWidth: 1,
    borderTopColor: colors.rule,
  },
}));
