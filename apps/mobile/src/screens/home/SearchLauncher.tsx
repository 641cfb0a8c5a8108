import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Icon, Row, Text, Touchable } from '../../components';
import { colors, radii, shadows, sizes, spacing } from '../../theme';

/** Looks like the search bar, and opens it. */
export function SearchLauncher(): ReactNode {
  const navigation = useNavigation();
  return (
    <Touchable
      aria-label={t('search.title')}
      onPress={() => navigation.navigate('Search')}
      style={styles.bar}
    >
      <Row>
        <Text color="secondary" numberOfLines={1} grow>
          {t('search.placeholder')}
        </Text>
        <Column align="center" justify="center" style={styles.button}>
          <Icon name="search" color="inverse" />
        </Column>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: {
    zIndex: 1,
    marginHorizontal: spacing.lg,
    marginTop: spacing.md,
    marginBottom: spacing.xs,
    padding: spacing.xs,
    paddingLeft: spacing.lg,
    borderRadius: 18,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.control,
    backgroundColor: colors.primary,
  },
});
