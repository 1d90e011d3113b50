import { Children, type ReactNode } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import { space, useTextScale, useTheme, type Space } from './theme';

interface LayoutProps extends ViewProps {
  gap?: Space;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the room that its siblings leave. */
  grow?: boolean;
  wrap?: boolean;
}

const GROWING: ViewStyle = { flex: 1, minWidth: 0 };

export function Column({ gap = 'md', align, justify, grow, wrap, style, ...props }: LayoutProps): ReactNode {
  return (
    <View
      style={[
        { gap: space[gap], alignItems: align, justifyContent: justify, flexWrap: wrap ? 'wrap' : undefined },
        grow && GROWING,
        style,
      ]}
      {...props}
    />
  );
}

export function Row({ gap = 'sm', align = 'center', style, ...props }: LayoutProps): ReactNode {
  return <Column gap={gap} align={align} style={[{ flexDirection: 'row' }, style]} {...props} />;
}

/** Equal columns, which stack when one would be narrower than `minWidth`. */
export function Columns({
  children,
  minWidth = 128,
  gap = 'md',
}: {
  children: ReactNode;
  minWidth?: number;
  gap?: Space;
}): ReactNode {
  const flexBasis = minWidth * useTextScale();
  return (
    <Row gap={gap} align="flex-start" wrap>
      {Children.map(
        children,
        (child) => child && <View style={{ flexGrow: 1, flexShrink: 1, flexBasis }}>{child}</View>,
      )}
    </Row>
  );
}

export function Rule(): ReactNode {
  return <View style={{ height: 1, backgroundColor: useTheme().colors.rule }} />;
}
