import { configureI18n, createLazyGetter, type Language } from '@goreto/core';
import { sharedCatalogue } from '@goreto/core/locales/en';
import { sharedCatalogue as nepaliCatalogue } from '@goreto/core/locales/ne';
import { createInstance } from 'i18next';

const getI18n = createLazyGetter(() => {
  const i18n = createInstance();
  configureI18n(i18n, sharedCatalogue);
  i18n.addResourceBundle('ne', 'translation', nepaliCatalogue);
  return i18n;
});

export function translateText(language: Language, key: string, values: object = {}): string {
  return getI18n().t(key, { lng: language, replace: values });
}
