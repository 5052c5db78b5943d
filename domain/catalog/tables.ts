/** Builds a table on first use, so that it costs the app's start nothing. */
export const lazy = <Value>(build: () => Value): (() => Value) => {
  let value: Value | undefined;
  return () => (value ??= build());
};

/** Files each item under every one of its keys, keeping the items' order. */
export const indexBy = <Item>(
  items: readonly Item[],
  keysOf: (item: Item) => readonly string[],
): ReadonlyMap<string, readonly Item[]> => {
  const index = new Map<string, Item[]>();
  for (const item of items) {
    for (const key of keysOf(item)) {
      const filed = index.get(key);
      if (!filed) {
        index.set(key, [item]);
      } else if (filed[filed.length - 1] !== item) {
        filed.push(item);
      }
    }
  }
  return index;
};

const MOST_REMEMBERED = 200;

/** Keeps recent answers, since each keystroke asks about the same words again. */
export const remembering = <Answer extends object>(
  lookUp: (text: string) => Answer,
): ((text: string) => Answer) => {
  const answers = new Map<string, Answer>();
  return text => {
    if (answers.size >= MOST_REMEMBERED) {
      answers.clear();
    }
    const answer = answers.get(text) ?? lookUp(text);
    answers.set(text, answer);
    return answer;
  };
};
