import { router, useFocusEffect, type Href } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { useCallback, useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, RefreshControl, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useScreenFocus } from '@/platform/screen-focus';
import { showTitle } from '@/platform/startup';
import { IconButton } from './Button';
import { BottomBar, Footer } from './Footer';
import { Column, Row } from './layout';
import { OfflineBanner } from './OfflineBanner';
import { Text } from './Text';
import { COLUMN_WIDTH, makeStyles, space, useIsCramped, useTextScale, useTheme, WIDE_COLUMN_WIDTH } from './theme';

export interface ScreenProps {
  title: string;
  subtitle?: string;
  /** Adds a back button. It leads here when the screen was opened by a link. A tab has none. */
  backTo?: Href;
  /** Icon buttons or quiet buttons beside the title. */
  actions?: ReactNode;
  /** Stays under the title while the rest scrolls. */
  pinned?: ReactNode;
  /** Buttons that stay at the bottom, above the keyboard. */
  footer?: ReactNode;
  onRefresh?(): Promise<unknown>;
  /** False when the content scrolls by itself, as a long list does. It then brings its own padding. */
  scrolls?: boolean;
  width?: 'narrow' | 'normal' | 'wide';
  children: ReactNode;
}

const WIDTHS = { narrow: 460, normal: COLUMN_WIDTH, wide: WIDE_COLUMN_WIDTH };

export function goBack(fallback: Href): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallback);
}

/** The props that give a scroll view or a list pull-to-refresh. */
export function usePullToRefresh(reload?: () => Promise<unknown>): { refreshing: boolean; onRefresh(): void } {
  const [refreshing, setRefreshing] = useState(false);
  const onRefresh = (): void => {
    setRefreshing(true);
    void reload?.().finally(() => setRefreshing(false));
  };
  return { refreshing, onRefresh };
}

export function Screen({
  title,
  subtitle,
  backTo,
  actions,
  pinned,
  footer,
  onRefresh,
  scrolls = true,
  width = 'normal',
  children,
}: ScreenProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isCramped = useIsCramped();
  const pinnedScrolls = isCramped && scrolls;
  const [isScrolled, setIsScrolled] = useState(false);
  const pull = usePullToRefresh(onRefresh);
  useFocusEffect(useCallback(() => showTitle(title), [title]));
  const column = [styles.column, { maxWidth: WIDTHS[width] * useTextScale() }];
  // Under a tab, the tab bar keeps clear of the home bar.
  const bottomInset = backTo ? insets.bottom : 0;

  return (
    <KeyboardAvoidingView
      role="main"
      {...useScreenFocus()}
      behavior="padding"
      style={[styles.page, { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }]}
    >
      <OfflineBanner />
      <Row
        gap="xs"
        justify="flex-end"
        wrap={isCramped}
        style={[column, styles.header, !!backTo && styles.headerWithBack]}
      >
        {backTo && <IconButton label="Back" icon={ArrowLeft} onPress={() => goBack(backTo)} />}
        <Column gap="none" grow style={isCramped && styles.crampedTitle}>
          <Text variant={backTo || isCramped ? 'heading' : 'title'} aria-level={1} numberOfLines={2}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="note" numberOfLines={2}>
              {subtitle}
            </Text>
          ) : null}
        </Column>
        {actions}
      </Row>
      {pinned && !pinnedScrolls && <View style={[column, styles.padded]}>{pinned}</View>}
      {scrolls ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          tabIndex={0}
          scrollEventThrottle={16}
          onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > 0)}
          style={[styles.scroller, isScrolled && !pinned && styles.scrolled]}
          refreshControl={onRefresh && <RefreshControl tintColor={colors.accent} {...pull} />}
        >
          <Column
            gap="xl"
            style={[
              column,
              styles.padded,
              { paddingTop: space.sm, paddingBottom: space.xl + (footer ? 0 : bottomInset) },
            ]}
          >
            {pinnedScrolls && pinned}
            {children}
          </Column>
        </ScrollView>
      ) : (
        <View style={[column, styles.fill]}>{children}</View>
      )}
      {footer && (
        <BottomBar style={{ paddingHorizontal: 0, paddingBottom: space.sm + bottomInset }}>
          <Footer style={[column, styles.padded]}>{footer}</Footer>
        </BottomBar>
      )}
    </KeyboardAvoidingView>
  );
}

const useStyles = makeStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.paper },
  column: { width: '100%', alignSelf: 'center' },
  padded: { paddingHorizontal: space.lg },
  fill: { flex: 1 },
  scroller: { borderTopWidth: 1, borderTopColor: 'transparent' },
  scrolled: { borderTopColor: colors.rule },
  crampedTitle: { minWidth: 108 },
  header: {
    minHeight: 64,
    paddingLeft: space.lg,
    paddingRight: space.sm,
    paddingTop: space.md,
    paddingBottom: space.xs,
  },
  headerWithBack: { minHeight: 56, paddingLeft: space.xs, paddingTop: space.sm },
}));
