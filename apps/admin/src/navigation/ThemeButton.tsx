import { t } from 'i18next';
import { useLayoutEffect, type ReactNode } from 'react';
import { IconButton } from '../components/base/Button';

const STORAGE_KEY = 'theme';

function toggleTheme(): void {
  const { dataset } = document.documentElement;
  const systemTheme = matchMedia('(prefers-color-scheme: dark)').matches ? 'dark' : 'light';
  dataset.theme = (dataset.theme ?? systemTheme) === 'dark' ? 'light' : 'dark';
  localStorage.setItem(STORAGE_KEY, dataset.theme);
}

/** Without a saved choice, the stylesheet follows the system's theme. */
export function useSavedTheme(): void {
  useLayoutEffect(() => {
    const theme = localStorage.getItem(STORAGE_KEY);
    if (theme) document.documentElement.dataset.theme = theme;
  }, []);
}

export function ThemeButton(): ReactNode {
  return <IconButton icon="theme" label={t('navigation.toggleTheme')} onClick={toggleTheme} />;
}
