import { t } from 'i18next';
import type { ButtonProps } from '../../components';
import { openTab } from '../../navigation/navigationRef';

/** The button of a traveller's empty list that is filled from listings. */
export function getExploreAction(): ButtonProps {
  return { label: t('search.findTrip'), variant: 'primary', onPress: () => openTab('Explore') };
}
