const MOST_HELD = 20_000;

/** For judgments of a column whose few values repeat on every row. */
export function memoized<Result>(judge: (text: string) => Result): (text: string) => Result {
  const results = new Map<string, Result>();
  return (text) => {
    let result = results.get(text);
    if (result === undefined) {
      if (results.size >= MOST_HELD) results.clear();
      results.set(text, (result = judge(text)));
    }
    return result;
  };
}
