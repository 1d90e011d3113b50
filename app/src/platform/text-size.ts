import { Dimensions } from 'react-native';
import type { TextSize } from './contracts';

/** A phone scales text by itself. */
export const { textSize, textScale, onTextScaleChange }: TextSize = {
  textSize: (points) => points,
  textScale: () => Dimensions.get('window').fontScale,
  onTextScaleChange(listener) {
    const subscription = Dimensions.addEventListener('change', listener);
    return () => subscription.remove();
  },
};
