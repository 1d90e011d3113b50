export const quoted = (name: string): string => `"${name.replaceAll('"', '""')}"`;
export const quotedList = (names: string[]): string => names.map(quoted).join(', ');
