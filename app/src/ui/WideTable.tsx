import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useIsCramped, useTextScale } from './theme';

/** With large text, a table keeps its width and scrolls sideways, so that no figure breaks in two. */
export function WideTable({ width, children }: { width: number; children: ReactNode }): ReactNode {
  const scale = useTextScale();
  if (!useIsCramped()) return children;
  return (
    <ScrollView horizontal tabIndex={0}>
      <View style={{ width: width * scale }}>{children}</View>
    </ScrollView>
  );
}
