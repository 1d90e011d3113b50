import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

const MODULE_SIZE = 4;

/** Black on white in both themes, as not every scanner reads the reverse. */
export function QrCode({ rows, label }: { rows: string[]; label: string }): ReactNode {
  const size = rows.length;
  const squares = rows.flatMap((row, y) => [...row].map((cell, x) => (cell === '1' ? `M${x} ${y}h1v1h-1z` : '')));
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={{ alignSelf: 'center', width: size * MODULE_SIZE, maxWidth: '100%', aspectRatio: 1 }}
    >
      <Svg width="100%" height="100%" viewBox={`0 0 ${size} ${size}`}>
        <Rect width={size} height={size} fill="white" />
        <Path d={squares.join('')} fill="black" />
      </Svg>
    </View>
  );
}
