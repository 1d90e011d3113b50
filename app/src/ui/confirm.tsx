import { useEffect, useId, type ReactNode } from 'react';
import { Modal, ScrollView, View } from 'react-native';
import { proxy, ref, useSnapshot } from 'valtio';
import { Button } from './Button';
import { Column, Row } from './layout';
import { Text } from './Text';
import { makeStyles, radius, space } from './theme';

interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

const asking = proxy<{ question: (Question & { answer(yes: boolean): void }) | null; hosts: string[] }>({
  question: null,
  hosts: [],
});

/** `Alert.alert` does nothing on the web. */
export function confirm(question: Question): Promise<boolean> {
  return new Promise((resolve) => {
    asking.question?.answer(false);
    const answer = (yes: boolean): void => {
      asking.question = null;
      resolve(yes);
    };
    asking.question = ref({ ...question, answer });
  });
}

/** The newest host asks, because iOS shows a second modal only from inside the first. */
export function ConfirmHost(): ReactNode {
  const styles = useStyles();
  const id = useId();
  const { question, hosts } = useSnapshot(asking);
  useEffect(() => {
    asking.hosts.push(id);
    return () => void asking.hosts.splice(asking.hosts.indexOf(id), 1);
  }, [id]);
  if (!question || hosts.at(-1) !== id) return null;

  return (
    <Modal transparent statusBarTranslucent aria-label={question.title} onRequestClose={() => question.answer(false)}>
      <View style={styles.backdrop}>
        <ScrollView style={styles.dialog}>
          <Column style={{ padding: 20 }}>
            <Text variant="heading">{question.title}</Text>
            <Text tone="inkMuted">{question.message}</Text>
            <Row justify="flex-end" wrap>
              <Button kind="quiet" label={question.cancelLabel ?? 'Cancel'} onPress={() => question.answer(false)} />
              <Button
                kind={question.isDestructive ? 'danger' : 'primary'}
                label={question.confirmLabel}
                onPress={() => question.answer(true)}
              />
            </Row>
          </Column>
        </ScrollView>
      </View>
    </Modal>
  );
}

const useStyles = makeStyles((colors) => ({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.lg,
    backgroundColor: colors.scrim,
  },
  dialog: { width: '100%', maxWidth: 400, flexGrow: 0, borderRadius: radius.sheet, backgroundColor: colors.surface },
}));
