import type { Language } from '@goreto/core';
import { configureI18n } from '@goreto/core/startup';
import { getLocales } from 'expo-localization';
import i18next from 'i18next';
import { create } from 'zustand';
import { catalogue } from '../locales/en';

/** Each screen's root subscribes, so a change renders every `t` call again and keeps typed text. */
export const useLanguage = create<Language>(() => 'en');

export function initializeI18n(): void {
  configureI18n(i18next, catalogue, getLocales()[0].languageTag);
}
