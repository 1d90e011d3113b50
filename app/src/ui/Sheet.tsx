import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './Button';
import { ConfirmHost } from './confirm';
import { BottomBar, Footer } from './Footer';
import { InterruptionHost } from './interruption';
import { Column, Row } from './layout';
import { Text } from './Text';
import { makeStyles, radius, space, useIsCramped, useIsWide } from './theme';
import { ToastHost } from './toast';

interface SheetProps {
  title: string;
  onClose(): void;
  footer?: ReactNode;
  /** Stays under the title while the rest scrolls. */
  pinned?: ReactNode;
  children: ReactNode;
}

/** Rises from the bottom on a phone and is a dialog on a desktop. It is open for as long as it is rendered. */
export function Sheet({ title, onClose, footer, pinned, children }: SheetProps): ReactNode {
  const styles = useStyles();
  const isWide = useIsWide();
  const isCramped = useIsCramped();
  const insets = useSafeAreaInsets();
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={title} onRequestClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.backdrop, { justifyContent: isWide ? 'center' : 'flex-end', paddingTop: insets.top + space.xl }]}
      >
        <View
          aria-hidden
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
        />
        <View style={[styles.sheet, isWide && styles.dialog, { paddingBottom: footer ? 0 : insets.bottom }]}>
          <Row justify="space-between" style={styles.header}>
            <Text variant="heading" numberOfLines={2}>
              {title}
            </Text>
            <IconButton label="Close" icon={X} onPress={onClose} />
          </Row>
          {pinned && !isCramped && <View style={styles.pinned}>{pinned}</View>}
          <ScrollView keyboardShouldPersistTaps="handled" tabIndex={0}>
            <Column gap="lg" style={styles.content}>
              {isCramped && pinned}
              {children}
            </Column>
          </ScrollView>
          {footer && (
            <BottomBar>
              <Footer>{footer}</Footer>
            </BottomBar>
          )}
        </View>
      </KeyboardAvoidingView>
      <ConfirmHost />
      <InterruptionHost />
      <ToastHost isAtTop />
    </Modal>
  );
}

const useStyles = makeStyles((colors) => ({
  backdrop: { flex: 1, alignItems: 'center', backgroundColor: colors.scrim },
  sheet: {
    width: '100%',
    maxWidth: 600,
    flexShrink: 1,
    overflow: 'hidden',
    backgroundColor: colors.paper,
    borderColor: colors.rule,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  dialog: { borderRadius: radius.sheet, borderWidth: 1, marginBottom: space.xl },
  header: { paddingLeft: space.lg, padding: space.xs, borderBottomWidth: 1, borderBottomColor: colors.rule },
  pinned: { paddingHorizontal: space.lg, paddingTop: space.md },
  content: { padding: space.lg },
}));
