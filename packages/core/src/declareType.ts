/** Carries a type in a runtime registry; the value itself is empty. */
export interface TypeDeclaration<T> {
  readonly type?: T;
}

export type DeclaredType<Declaration> = Declaration extends TypeDeclaration<infer T> ? T : never;

export function declareType<T>(): TypeDeclaration<T> {
  return {};
}
