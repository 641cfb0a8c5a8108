/** Returns a function that calls `createValue` on first use, which keeps its cost out of start-up. */
export function createLazyGetter<Value extends object>(createValue: () => Value): () => Value {
  let value: Value | undefined;
  return () => (value ??= createValue());
}
