import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, sizes, spacing } from '../../theme';
import { IconButton } from '../base/IconButton';
import { Row } from '../base/Stack';
import { FontScaleLimit, Text, useIsLargeText } from '../base/Text';

interface HeaderBarProps {
  left: ReactNode;
  right?: ReactNode;
  children: ReactNode;
}

export function HeaderBar({ left, right, children }: HeaderBarProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <Row gap="xs" style={[styles.bar, { paddingTop: insets.top + spacing.xs }]}>
      {left}
      <Row grow justify="center">
        <FontScaleLimit>{children}</FontScaleLimit>
      </Row>
      <Row gap="xxs" style={styles.right}>
        {right}
      </Row>
    </Row>
  );
}

/** The header of a pushed page. */
export function Header({ title, actions }: { title: string; actions?: ReactNode }): ReactNode {
  const navigation = useNavigation();
  const lineCount = useIsLargeText() ? 2 : 1;
  return (
    <HeaderBar
      left={<IconButton icon="arrow-back" label={t('common.back')} onPress={navigation.goBack} />}
      right={actions}
    >
      <Text variant="section" role="heading" align="center" numberOfLines={lineCount}>
        {title}
      </Text>
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingHorizontal: spacing.sm,
    paddingBottom: spacing.xs,
    borderBottomWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  right: { minWidth: sizes.touchTarget },
});
