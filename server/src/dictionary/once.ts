/** Makes a value when it is first asked for, and keeps it. */
export function once<Value extends object>(make: () => Value): () => Value {
  let value: Value | undefined;
  return () => (value ??= make());
}

const MOST_REMEMBERED = 50_000;

/** Keeps a function's answers, since a price list says the same words over and over. */
export function remembered<Value extends object>(work: (text: string) => Value): (text: string) => Value {
  const answers = new Map<string, Value>();
  return (text) => {
    let answer = answers.get(text);
    if (!answer) {
      if (answers.size >= MOST_REMEMBERED) answers.clear();
      answers.set(text, (answer = work(text)));
    }
    return answer;
  };
}
