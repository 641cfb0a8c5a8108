// Avoids `@hookform/resolvers/zod`: Metro resolves it to CommonJS, and bundles react-hook-form twice.
import { toNestErrors } from '@hookform/resolvers';
import type { FieldError, FieldValues, Resolver } from 'react-hook-form';
import type { z } from 'zod';

/** Reports each field's first issue with `schema`. Valid values are passed on unparsed. */
export function createResolver<Values extends FieldValues>(
  schema: z.ZodType<unknown, Values>,
): Resolver<Values> {
  return (values, _context, options) => {
    const { error } = schema.safeParse(values);
    if (!error) return { values, errors: {} };
    const errorsByName: Record<string, FieldError> = {};
    for (const { path, code, message } of error.issues)
      errorsByName[path.join('.')] ??= { type: code, message };
    return { values: {}, errors: toNestErrors(errorsByName, options) };
  };
}
