type Variables<Name extends string> = Partial<Record<Name, string | undefined>>;

export function requireSetting<Name extends string>(
  variables: Variables<Name>,
  name: NoInfer<Name>,
): string {
  const value = variables[name]?.trim();
  if (!value) throw new Error(`The setting ${name} is missing`);
  return value;
}

/** Returns the URL without a trailing slash. */
export function requireHttpsSetting<Name extends string>(
  variables: Variables<Name>,
  name: NoInfer<Name>,
): string {
  const url = requireSetting(variables, name);
  if (!/^https:\/\/\S+$/.test(url)) throw new Error(`The setting ${name} must be an HTTPS URL`);
  return url.replace(/\/+$/, '');
}
