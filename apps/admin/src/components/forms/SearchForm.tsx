import { t } from 'i18next';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { updateUrlState, useSearchText } from '../../navigation/urlState';
import { Button } from '../base/Button';

const MAX_SEARCH_LENGTH = 100;

/** Keeps the submitted text in the URL. */
export function SearchForm({ label }: { label: string }): ReactNode {
  const searchText = useSearchText();
  const { register, handleSubmit } = useForm({ values: { text: searchText } });
  return (
    <form
      role="search"
      onSubmit={handleSubmit(({ text }) => updateUrlState({ q: text.trim() }))}
      className="flex w-lg max-w-full gap-2"
    >
      <input
        type="search"
        aria-label={label}
        placeholder={label}
        autoComplete="off"
        maxLength={MAX_SEARCH_LENGTH}
        className="text-input"
        {...register('text')}
      />
      <Button type="submit" variant="primary" icon="search">
        {t('common.find')}
      </Button>
      {searchText && (
        <Button onClick={() => updateUrlState({ q: null })}>{t('common.showAll')}</Button>
      )}
    </form>
  );
}
