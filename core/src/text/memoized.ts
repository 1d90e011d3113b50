const MOST_HELD = 20_000;

/** For what is asked of the same few texts over and over, such as the cells of a column. */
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
