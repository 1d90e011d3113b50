import type { FileDownload } from '@flipwright/core/api/endpoint';

// Each module in this folder has a phone and a web twin, and both are checked against its type here.

export interface TokenStore {
  read(): Promise<string | null>;
  write(token: string): Promise<void>;
  remove(): Promise<void>;
}

export interface CacheStore {
  getItem(key: string): Promise<string | null | undefined>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  clear(): Promise<void>;
}

export interface PickedFile {
  name: string;
  size: number;
  /** What the platform's XMLHttpRequest sends as the file's bytes. */
  body: Blob | { uri: string };
}

export interface Files {
  /** Null when the user cancels. */
  pickFile(mimeTypes: string[]): Promise<PickedFile | null>;
  /** A download on the web, and the share sheet on a phone. */
  saveFile(file: FileDownload): Promise<void>;
  /** Takes off the device the copies that `saveFile` made. */
  forgetSavedFiles(): void;
  fileAt(uri: string, name: string): Promise<PickedFile>;
}

/** Props for a screen's root view: it takes no keyboard focus while hidden, and gets it back where it was. */
export type ScreenFocus = () => object;

export interface Startup {
  /** False until the heading font can be drawn. */
  useStartup(): boolean;
  headingFont: { fontFamily: string; fontWeight?: '600' };
  /** Names the browser's tab. */
  showTitle(title: string): void;
  /** Asks before the page is closed. Gives the function that stops asking. */
  warnBeforeClosing(): () => void;
  /** Loads the open page anew. A phone app has none. */
  reloadPage(): void;
}

export interface TextSize {
  /** For every `fontSize` and `lineHeight`, so that it follows the reader's text-size setting. */
  textSize(points: number, maxScale?: number): number;
  /** That setting, where 1 is the usual size. */
  textScale(): number;
  /** Gives the function that stops listening. */
  onTextScaleChange(listener: () => void): () => void;
}

export interface Crashes {
  /** Does nothing in a build without Firebase's files, and on the web. */
  startCrashReports(): void;
  reportError(error: unknown): void;
  restartApp(): void;
}
