import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconShape } from './Icon';
import { Column, Row } from './layout';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { makeStyles, space, useIsCramped, type Tone } from './theme';

interface LedgerRowProps {
  label: string;
  note?: string;
  value: string;
  tone?: Tone;
  /** Under a double rule. */
  isTotal?: boolean;
  /** Names the value for tests. */
  testID?: string;
}

/** Such as an email or an address, which takes a line of its own sooner than break. */
const LONG_VALUE = 19;

/** A label and its figure. */
export function LedgerRow({ label, note, value, tone, isTotal, testID }: LedgerRowProps): ReactNode {
  const styles = useStyles();
  const wraps = useIsCramped() || value.length >= LONG_VALUE;
  const variant = isTotal ? 'strong' : 'body';
  return (
    <View>
      {isTotal && <View style={styles.doubleRule} />}
      <Row
        gap="md"
        align="flex-start"
        justify="space-between"
        wrap={wraps}
        style={[styles.ledger, isTotal && styles.unruled, { rowGap: 0 }]}
      >
        <Column gap="none" style={styles.ledgerLabel}>
          <Text variant={variant}>{label}</Text>
          {note ? <Text variant="note">{note}</Text> : null}
        </Column>
        <Text
          variant={variant}
          tone={tone}
          align="right"
          testID={testID}
          style={wraps ? styles.wrappedValue : styles.ledgerValue}
        >
          {value}
        </Text>
      </Row>
    </View>
  );
}

interface ListRowProps {
  title: string;
  detail?: string;
  icon?: IconShape;
  /** Text or a badge at the right. */
  trailing?: ReactNode;
  /** A small button, which stays at the right even with large text. */
  action?: ReactNode;
  tone?: Tone;
  onPress?(): void;
  disabled?: boolean;
  isSelected?: boolean;
  /** Replaces the chevron; null for a row that acts at once. */
  endIcon?: IconShape | null;
  isExpanded?: boolean;
}

export function ListRow({
  title,
  detail,
  icon,
  trailing,
  action,
  tone,
  onPress,
  disabled,
  isSelected,
  endIcon = ChevronRight,
  isExpanded,
}: ListRowProps): ReactNode {
  const styles = useStyles();
  const isCramped = useIsCramped();
  const extra =
    typeof trailing === 'string' ? (
      <Text tone="inkMuted" align="right">
        {trailing}
      </Text>
    ) : (
      trailing
    );
  const content = (
    <>
      {icon && !isCramped && <Icon shape={icon} tone={tone ?? 'inkMuted'} />}
      <Column gap="none" grow>
        <Text tone={tone}>{title}</Text>
        {detail ? <Text variant="note">{detail}</Text> : null}
        {isCramped && <Row wrap>{extra}</Row>}
      </Column>
      {!isCramped && extra}
      {action && <View style={styles.action}>{action}</View>}
      {onPress && endIcon && <Icon shape={endIcon} tone="inkMuted" size={18} />}
    </>
  );
  const style = [styles.list, isSelected && styles.selected];
  if (!onPress) return <View style={style}>{content}</View>;
  return (
    <Tappable onPress={onPress} disabled={disabled} aria-expanded={isExpanded} style={style}>
      {content}
    </Tappable>
  );
}

type DisclosureProps = Pick<ListRowProps, 'title' | 'detail' | 'icon' | 'trailing'> & {
  startsOpen?: boolean;
  children: ReactNode;
};

/** A row that unfolds. Its content is not rendered while it is closed. */
export function Disclosure({ startsOpen = false, children, ...row }: DisclosureProps): ReactNode {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(startsOpen);
  return (
    <View>
      <ListRow
        {...row}
        onPress={() => setIsOpen(!isOpen)}
        isExpanded={isOpen}
        endIcon={isOpen ? ChevronUp : ChevronDown}
      />
      {isOpen && <Column style={styles.unfolded}>{children}</Column>}
    </View>
  );
}

const useStyles = makeStyles((colors) => {
  const ruled = { borderBottomWidth: 1, borderBottomColor: colors.rule };
  return {
    ledger: { ...ruled, paddingVertical: space.sm },
    wrappedValue: { marginLeft: 'auto', maxWidth: '100%' },
    ledgerLabel: { flexShrink: 1 },
    ledgerValue: { flexShrink: 0, maxWidth: '62%' },
    unruled: { borderBottomWidth: 0 },
    doubleRule: { height: 4, marginTop: -1, borderTopWidth: 1, borderBottomWidth: 1, borderColor: colors.ink },
    list: { ...ruled, flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.md },
    action: { marginVertical: -space.sm, marginRight: -space.sm },
    selected: { backgroundColor: colors.accentWash },
    unfolded: { ...ruled, paddingVertical: space.md },
  };
});
