import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { Card, ListRow, RecordList } from '../../components';
import { TabPage } from '../../navigation/TabPage';
import { useSubmissions } from './queues';

export function VerificationQueueScreen(): ReactNode {
  const navigation = useNavigation();
  return (
    <TabPage title={t('admin.queueTitle')}>
      <RecordList
        resource={useSubmissions()}
        empty={{
          icon: 'shield-checkmark',
          title: t('admin.allClear'),
          message: t('admin.queueEmpty'),
        }}
        renderItem={({ id, businessName, kycStatus, submittedAt }) => (
          <Card isCompact>
            <ListRow
              icon={kycStatus === 'verified' ? 'create' : 'storefront'}
              tone={kycStatus === 'verified' ? 'blue' : 'orange'}
              title={businessName}
              subtitle={t(kycStatus === 'verified' ? 'admin.changeSent' : 'admin.applicationSent', {
                submittedAt,
              })}
              onPress={() => navigation.navigate('OperatorReview', { operatorId: id })}
            />
          </Card>
        )}
      />
    </TabPage>
  );
}
