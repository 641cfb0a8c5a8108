import { Image } from 'expo-image';
import { t } from 'i18next';
import { useState, type ReactNode } from 'react';
import { Modal, ScrollView, useWindowDimensions } from 'react-native';
import { HeaderBar, IconButton, Page, Text } from '../../components';

const MAX_ZOOM = 4;

interface DocumentViewerProps {
  uri: string;
  label: string;
  onError(): void;
  onClose(): void;
}

export function DocumentViewer({ uri, label, onError, onClose }: DocumentViewerProps): ReactNode {
  const { width } = useWindowDimensions();
  const [zoom, setZoom] = useState(1);
  const [aspectRatio, setAspectRatio] = useState(1.5);
  return (
    <Modal statusBarTranslucent aria-label={label} onRequestClose={onClose}>
      <Page>
        <HeaderBar
          left={<IconButton icon="close" label={t('common.close')} onPress={onClose} />}
          right={
            <>
              <IconButton
                icon="remove"
                label={t('verification.zoomOut')}
                isDisabled={zoom === 1}
                onPress={() => setZoom(zoom - 1)}
              />
              <IconButton
                icon="add"
                label={t('verification.zoomIn')}
                isDisabled={zoom === MAX_ZOOM}
                onPress={() => setZoom(zoom + 1)}
              />
            </>
          }
        >
          <Text variant="heading">{label}</Text>
        </HeaderBar>
        <ScrollView>
          <ScrollView horizontal>
            <Image
              source={{ uri }}
              cachePolicy="memory"
              contentFit="contain"
              accessibilityLabel={label}
              allowDownscaling={false}
              onLoad={({ source }) => setAspectRatio(source.width / source.height)}
              onError={onError}
              style={{ width: width * zoom, aspectRatio }}
            />
          </ScrollView>
        </ScrollView>
      </Page>
    </Modal>
  );
}
