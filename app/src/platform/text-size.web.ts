import { proxy, subscribe } from 'valtio';
import type { TextSize } from './contracts';

const USUAL_REM = 16;

// No event tells of a change in the browser's setting, but a box of one rem changes with it.
const gauge = document.body.appendChild(document.createElement('div'));
gauge.style.cssText = 'position: fixed; width: 1rem';
const setting = proxy({ scale: gauge.offsetWidth / USUAL_REM });
new ResizeObserver(() => (setting.scale = gauge.offsetWidth / USUAL_REM)).observe(gauge);

export const { textSize, textScale, onTextScaleChange }: TextSize = {
  textSize(points, maxScale) {
    const rems = `${points / USUAL_REM}rem`;
    // React Native's types know only numbers, but its web twin passes any CSS length on.
    return (maxScale ? `min(${rems}, ${points * maxScale}px)` : rems) as unknown as number;
  },
  textScale: () => setting.scale,
  onTextScaleChange: (listener) => subscribe(setting, listener),
};
