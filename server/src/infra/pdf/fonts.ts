import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { create, type Font } from 'fontkit';
import type { Typeface } from './style';

const FONT_FILES = {
  serif: '@expo-google-fonts/source-serif-4/600SemiBold/SourceSerif4_600SemiBold.ttf',
  sans: 'dejavu-fonts-ttf/ttf/DejaVuSansCondensed.ttf',
  bold: 'dejavu-fonts-ttf/ttf/DejaVuSansCondensed-Bold.ttf',
  // Despite the file's name it holds the whole Basic Multilingual Plane, Chinese, Japanese and Korean included.
  anyScript: '@fontsource/unifont/files/unifont-latin-400-normal.woff',
};
export type FontName = keyof typeof FONT_FILES;

const loaded = new Map<FontName, Font>();

/** Shared by all documents, as reading a font's tables again would double the time that each takes. */
export function loadFont(name: FontName): Font {
  let font = loaded.get(name);
  if (!font)
    loaded.set(name, (font = create(readFileSync(createRequire(import.meta.url).resolve(FONT_FILES[name]))) as Font));
  return font;
}

/** The first font that can draw a letter together with its accents. */
export function fontFor(letter: string, typeface: Typeface): FontName | undefined {
  const codePoints = Array.from(letter, (character) => character.codePointAt(0) ?? 0);
  return ([typeface, 'sans', 'anyScript'] as const).find((name) =>
    codePoints.every((codePoint) => loadFont(name).hasGlyphForCodePoint(codePoint)),
  );
}
