/** Single keys, as `KeyboardEvent.key` names them. A phone has none. */
export function useShortcuts(_actions: Record<string, () => void>): void {}
