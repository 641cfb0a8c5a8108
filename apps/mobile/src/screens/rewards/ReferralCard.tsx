import { REFERRAL_POINTS } from '@goreto/core';
import { setStringAsync } from 'expo-clipboard';
import { t } from 'i18next';
import { useRef, type ReactNode } from 'react';
import type { Svg } from 'react-native-svg';
import { Button, Card, Column, Row, Text } from '../../components';
import { useTask } from '../../data/useTask';
import { getServices } from '../../services';
import { showToast } from '../../stores/toast';
import { QrCode } from './QrCode';

export function ReferralCard({ code }: { code: string }): ReactNode {
  const { sharing } = getServices();
  const qrCode = useRef<Svg>(null);
  const copyTask = useTask(async () => {
    if (await setStringAsync(code)) showToast(t('rewards.copied'));
  });
  const shareTextTask = useTask(() => sharing.shareText(t('rewards.invitation', { code })));
  const sharePictureTask = useTask(async () => {
    const data = await new Promise<string>((resolve) => qrCode.current?.toDataURL(resolve));
    await sharing.shareFile({
      name: `Goreto-${code}.png`,
      mimeType: 'image/png',
      content: { data, encoding: 'base64' },
    });
  });
  return (
    <Card title={t('rewards.referTitle')} icon="people">
      <Text>{t('rewards.referMessage', { points: REFERRAL_POINTS })}</Text>
      <Column align="center">
        <QrCode ref={qrCode} text={code} label={t('rewards.qrLabel')} />
        <Text selectable variant="title" color="primary">
          {code}
        </Text>
      </Column>
      <Row wrap>
        <Button
          grow
          isCompact
          variant="neutral"
          icon="copy-outline"
          label={t('rewards.copy')}
          onPress={copyTask.run}
        />
        <Button
          grow
          isCompact
          variant="neutral"
          icon="qr-code-outline"
          label={t('rewards.shareQr')}
          onPress={sharePictureTask.run}
        />
        <Button
          grow
          isCompact
          icon="share-social"
          label={t('common.share')}
          onPress={shareTextTask.run}
        />
      </Row>
    </Card>
  );
}
