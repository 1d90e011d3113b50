import { formatDate } from '@flipwright/core/calendar';
import type { ApplicationSummary } from '@flipwright/core/loans';
import { formatMoney } from '@flipwright/core/money';
import type { ReactNode } from 'react';
import { useUser } from '@/api/session';
import { Badge, CheckMark, Column, makeStyles, Row, space, Tappable, Text, useIsCramped } from '@/ui';
import { StatusBadge } from '../file/StatusBadge';
import { homeLabel } from '../wording';
import { ageOf, closingCountdown, decisionCountdown } from './timing';

interface QueueRowProps {
  application: ApplicationSummary;
  isOpened: boolean;
  /** Makes the row a checkbox. */
  isSelected?: boolean;
  onPress(): void;
}

export function QueueRow({ application, isOpened, isSelected, onPress }: QueueRowProps): ReactNode {
  const styles = useStyles();
  const isAdmin = useUser().role === 'admin';
  const isCramped = useIsCramped();
  const { borrowerName, loanAmount, status, unread, closingDate, expertName, isSample } = application;
  const [closing, decision] = [closingCountdown(application), decisionCountdown(application)];
  const isSelecting = isSelected !== undefined;
  const lines = isCramped ? undefined : 1;
  return (
    <Tappable
      onPress={onPress}
      {...(isSelecting ? { role: 'checkbox', 'aria-checked': isSelected } : { 'aria-current': isOpened })}
      isFilled={isOpened}
      style={[styles.row, isOpened && styles.opened]}
    >
      {isSelecting && <CheckMark isOn={isSelected} />}
      <Column grow style={{ gap: 2 }}>
        <Row justify="space-between" wrap={isCramped} style={{ rowGap: 0 }}>
          <Text variant="strong" numberOfLines={lines}>
            {borrowerName}
          </Text>
          {loanAmount !== null && <Text style={styles.amount}>{formatMoney(loanAmount)}</Text>}
        </Row>
        <Text variant="label" numberOfLines={lines}>
          {homeLabel(application)}
        </Text>
        <Text variant="note">
          {ageOf(application)}
          {closing && closingDate && (
            <>
              {' · '}
              <Text variant="note" tone={closing.tone}>
                {`Closing ${closing.tone ? closing.text : formatDate(closingDate)}`}
              </Text>
            </>
          )}
          {isAdmin && ` · ${expertName ?? 'Unassigned'}`}
        </Text>
        <Row gap="xs" wrap style={styles.badges}>
          <StatusBadge status={status} />
          {decision?.tone && <Badge label={decision.text} mood={decision.tone} />}
          {unread > 0 && <Badge label={`${unread} unread`} mood="caution" />}
          {isSample && <Badge label="Sample" mood="caution" />}
        </Row>
      </Column>
    </Tappable>
  );
}

const useStyles = makeStyles((colors) => ({
  row: {
    flexDirection: 'row',
    gap: space.md,
    paddingVertical: space.md,
    paddingLeft: space.lg - 3,
    paddingRight: space.lg,
    borderLeftWidth: 3,
    borderLeftColor: 'transparent',
    borderBottomWidth: 1,
    borderBottomColor: colors.rule,
  },
  opened: { backgroundColor: colors.surface, borderLeftColor: colors.accent },
  amount: { flexShrink: 0 },
  badges: { marginTop: 2 },
}));
