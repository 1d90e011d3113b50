import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { useAction } from '@/ui/actions';
import { saveFile } from '@/platform/files';
import { textSize } from '@/platform/text-size';
import { Button, makeStyles, radius, Row, Section, space, Text } from '@/ui';
import { CODE_FONT } from './code-font';
import { CopyButton } from './CopyButton';

export function RecoveryCodes({ codes, onDone }: { codes: string[]; onDone(): void }): ReactNode {
  const text = codes.join('\n');
  const save = useAction(() =>
    saveFile({
      fileName: 'flipwright-recovery-codes.txt',
      contentType: 'text/plain',
      bytes: new TextEncoder().encode(text),
    }),
  );
  return (
    <Section title="Save your recovery codes">
      <Text>If you lose your phone, each of these signs you in once. They are shown only now.</Text>
      <Text selectable align="center" testID="recovery-codes" style={useStyles().codes}>
        {text}
      </Text>
      <Row wrap>
        <CopyButton label="Copy" text={text} />
        <Button grow label="Save a file" icon={Download} onPress={() => save.mutate()} />
      </Row>
      <Button kind="primary" label="I have saved them" onPress={onDone} />
    </Section>
  );
}

const useStyles = makeStyles((colors) => ({
  codes: {
    ...CODE_FONT,
    lineHeight: textSize(28),
    padding: space.md,
    borderRadius: radius.control,
    backgroundColor: colors.wash,
  },
}));
