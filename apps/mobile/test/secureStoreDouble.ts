// As strict as the native module on the strictest phones.
const MAX_VALUE_BYTES = 2048;
const values = new Map();

function assertValidKey(key) {
  if (!/^[\w.-]+$/.test(key)) throw new Error(`Invalid SecureStore key ${key}`);
}

export async function getItemAsync(key) {
  assertValidKey(key);
  return values.get(key) ?? null;
}

export const setItemAsync = jest.fn(async (key, value) => {
  assertValidKey(key);
  if (Buffer.byteLength(value) > MAX_VALUE_BYTES)
    throw new Error(`The value of ${key} is too long`);
  values.set(key, value);
});

export async function deleteItemAsync(key) {
  assertValidKey(key);
  values.delete(key);
}
