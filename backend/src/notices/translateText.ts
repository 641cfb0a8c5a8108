import { createRequire } from 'node:module';
import { configureI18n, createLazyGetter, type Language } from '@goreto/core';
import { serverCatalogue } from '@goreto/core/locales/en/server';
import { serverCatalogue as nepaliCatalogue } from '@goreto/core/locales/ne/server';
import type * as I18next from 'i18next';

const getI18n = createLazyGetter(() => {
  // Loaded on first use, because most functions never translate.
  const { createInstance } = createRequire(import.meta.url)('i18next') as typeof I18next;
  const i18n = createInstance();
  configureI18n(i18n, serverCatalogue);
  i18n.addResourceBundle('ne', 'translation', nepaliCatalogue);
  return i18n;
});

export function translateText(language: Language, key: string, values: object = {}): string {
  return getI18n().t(key, { lng: language, replace: values });
}
