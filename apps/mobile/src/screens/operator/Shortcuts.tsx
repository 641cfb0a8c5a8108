import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { Tiles } from '../../components';
import { getPageTile } from '../../navigation/getPageTile';

const PAGE_NAMES = ['Earnings', 'OperatorReviews', 'Verification'] as const;

export function Shortcuts({ operatorId }: { operatorId: string }): ReactNode {
  const navigation = useNavigation();
  return (
    <Tiles
      columnCount={4}
      tiles={[
        ...PAGE_NAMES.map(getPageTile),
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
