import { formatTimestamp } from '@flipwright/core/calendar';
import { STATUS_LABELS, type Application, type ApplicationStatus, type TimelineEvent } from '@flipwright/core/loans';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Column, makeStyles, Row, space, Text } from '@/ui';

const STAGES_AHEAD: Partial<Record<ApplicationStatus, string[]>> = {
  submitted: ['Review', 'Decision', 'Funding'],
  in_review: ['Decision', 'Funding'],
  pre_approved: ['Funding'],
  conditionally_approved: ['Funding'],
};

interface Stop {
  title: string;
  detail?: string;
  place: 'past' | 'present' | 'ahead';
}

function titleOf({ kind, status }: TimelineEvent): string {
  return kind === 'status' ? STATUS_LABELS[status] : kind === 'terms' ? 'Terms issued' : 'New expert assigned';
}

function stopsOf({ timeline, status }: Pick<Application, 'timeline' | 'status'>): Stop[] {
  const happened = timeline.map((event, index): Stop => ({
    title: titleOf(event),
    detail: [formatTimestamp(event.at), event.personName].filter(Boolean).join(' · '),
    place: index === timeline.length - 1 ? 'present' : 'past',
  }));
  return [...happened, ...(STAGES_AHEAD[status] ?? []).map((title): Stop => ({ title, place: 'ahead' }))];
}

export function Timeline({ application }: { application: Pick<Application, 'timeline' | 'status'> }): ReactNode {
  const styles = useStyles();
  const stops = stopsOf(application);
  return (
    <View role="list" aria-label="Timeline">
      {stops.map(({ title, detail, place }, index) => (
        <Row key={index} role="listitem" gap="md" align="stretch">
          <View aria-hidden style={styles.track}>
            <View style={[styles.dot, styles[place]]} />
            {index < stops.length - 1 && <View style={[styles.line, place === 'past' && styles.lineDone]} />}
          </View>
          <Column gap="none" grow style={index < stops.length - 1 && styles.gap}>
            <Text variant={place === 'present' ? 'strong' : 'body'} tone={place === 'ahead' ? 'inkMuted' : 'ink'}>
              {title}
            </Text>
            <Text variant="note">{detail ?? 'Still to come'}</Text>
          </Column>
        </Row>
      ))}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  track: { width: 14, alignItems: 'center' },
  dot: { width: 14, height: 14, marginTop: 4, borderRadius: 7, borderWidth: 2, borderColor: colors.accent },
  past: { backgroundColor: colors.accent },
  present: { borderWidth: 4 },
  ahead: { borderColor: colors.outline },
  line: { flex: 1, width: 2, marginBottom: -4, backgroundColor: colors.rule },
  lineDone: { backgroundColor: colors.accent },
  gap: { paddingBottom: space.lg },
}));
