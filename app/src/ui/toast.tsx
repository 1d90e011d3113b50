import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { Row } from './layout';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { radius, space, useTheme } from './theme';

interface ToastChoices {
  tone?: 'ink' | 'loss';
  action?: { label: string; onPress(): void };
}

const JUST_SHOWN_MS = 1000;
let latest: { message: string; choices: ToastChoices; shownAt: number } | undefined;

export function showToast(message: string, choices: ToastChoices = {}): void {
  latest = { message, choices, shownAt: Date.now() };
  AccessibilityInfo.announceForAccessibility(message);
  Toast.show({
    type: 'ledger',
    text1: message,
    props: choices,
    visibilityTime: choices.action || choices.tone === 'loss' ? 8000 : 3000,
  });
}

function ToastBody({ message, tone = 'ink', action }: ToastChoices & { message?: string }): ReactNode {
  const { colors } = useTheme();
  const act = (): void => {
    latest = undefined;
    Toast.hide();
    action?.onPress();
  };
  return (
    <Row
      role="alert"
      style={{
        maxWidth: 480,
        minHeight: 48,
        marginHorizontal: space.lg,
        paddingLeft: space.lg,
        paddingRight: action ? space.sm : space.lg,
        borderRadius: radius.control,
        backgroundColor: colors[tone],
      }}
    >
      <Text variant="label" tone="onAccent" style={{ paddingVertical: space.sm }}>
        {message}
      </Text>
      {action && (
        <Tappable isFilled onPress={act} style={{ justifyContent: 'center', paddingHorizontal: space.sm }}>
          <Text variant="label" tone="onAccent" style={{ fontWeight: '700', textDecorationLine: 'underline' }}>
            {action.label}
          </Text>
        </Tappable>
      )}
    </Row>
  );
}

const CONFIG: ToastConfig = {
  ledger: ({ text1, props, isVisible }) => isVisible && <ToastBody message={text1} {...(props as ToastChoices)} />,
};
const ABOVE_BARS = 76;

/** A sheet often closes just as it reports success. Its toast then moves to the host beneath. */
function handOver(): void {
  const toast = latest;
  if (toast && Date.now() - toast.shownAt < JUST_SHOWN_MS)
    setTimeout(() => latest === toast && showToast(toast.message, toast.choices));
}

/** One at the root, and one in each sheet, which would cover the root's. A sheet's is at the top, clear of its content. */
export function ToastHost({ isAtTop }: { isAtTop?: boolean }): ReactNode {
  const insets = useSafeAreaInsets();
  useEffect(() => handOver, []);
  return (
    <Toast
      config={CONFIG}
      type="ledger"
      position={isAtTop ? 'top' : 'bottom'}
      topOffset={space.sm + insets.top}
      bottomOffset={ABOVE_BARS + insets.bottom}
    />
  );
}
