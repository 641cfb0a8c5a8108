import type { Language } from '@goreto/core';
import { configureI18n } from '@goreto/core/startup';
import { getLocales } from 'expo-localization';
import i18next from 'i18next';
import { create } from 'zustand';
import { catalogue } from '../locales/en';
import { catalogue as nepaliCatalogue } from '../locales/ne';
import { DEVICE_OWNER, readOffline, writeOffline } from '../offline/offlineCopy';

/** Each screen's root subscribes, so a change renders every `t` call again and keeps typed text. */
export const useLanguage = create<Language>(() => 'en');

const LANGUAGE_ADDRESS = { owner: DEVICE_OWNER, tier: 'durable', key: 'language' } as const;

function applyLanguage(language: Language): void {
  if (language === 'ne') i18next.addResourceBundle('ne', 'translation', nepaliCatalogue);
  void i18next.changeLanguage(language);
  useLanguage.setState(language);
}

/** Follows the phone's language until the user chooses one. */
export function initializeI18n(): void {
  const [{ languageTag, languageCode }] = getLocales();
  configureI18n(i18next, catalogue, languageTag);
  applyLanguage(
    readOffline<Language>(LANGUAGE_ADDRESS)?.value ?? (languageCode === 'ne' ? 'ne' : 'en'),
  );
}

export function chooseLanguage(language: Language): void {
  writeOffline(LANGUAGE_ADDRESS, language);
  applyLanguage(language);
}
