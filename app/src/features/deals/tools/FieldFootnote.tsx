import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button, Row, space, Text, type ButtonProps } from '@/ui';

/** Under a field: a note on its figure, and a way to work it out. */
export function FieldFootnote({ note, action }: { note: string | null; action: Omit<ButtonProps, 'kind'> }): ReactNode {
  return (
    <Row gap="none" wrap>
      {note ? <Text variant="note">{note}</Text> : null}
      <View style={{ marginLeft: 'auto', marginRight: -space.sm, maxWidth: '100%' }}>
        <Button kind="quiet" {...action} />
      </View>
    </Row>
  );
}
