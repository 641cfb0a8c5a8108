import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { DRAWER_ITEMS } from '../../navigation/drawerItems';
import { Tiles } from './Tiles';

const PAGE_NAMES = ['Earnings', 'OperatorReviews', 'Verification'] as const;

export function Shortcuts({ operatorId }: { operatorId: string }): ReactNode {
  const navigation = useNavigation();
  return (
    <Tiles
      columnCount={4}
      tiles={[
        ...PAGE_NAMES.map((name) => ({
          ...DRAWER_ITEMS[name],
          label: t(`navigation.drawer.${name}.title`),
          onPress: () => navigation.navigate(name),
        })),
        {
          icon: 'storefront',
          tone: 'blue',
          label: t('operator.publicPage'),
          onPress: () => navigation.navigate('OperatorProfile', { operatorId }),
        },
      ]}
    />
  );
}
