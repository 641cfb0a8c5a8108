import type { Language } from '@goreto/core';
import type { ReactNode } from 'react';
import { Chip, ChipRow } from '../../components';
import { chooseLanguage, useLanguage } from '../../i18n/language';

/** Each in its own language, so that anyone can find theirs. */
const LANGUAGE_NAMES: [Language, string][] = [
  ['en', 'English'],
  ['ne', 'नेपाली'],
];

export function LanguageSwitch(): ReactNode {
  const currentLanguage = useLanguage();
  return (
    <ChipRow role="radiogroup">
      {LANGUAGE_NAMES.map(([language, name]) => (
        <Chip
          key={language}
          role="radio"
          label={name}
          isSelected={language === currentLanguage}
          onPress={() => chooseLanguage(language)}
        />
      ))}
    </ChipRow>
  );
}
