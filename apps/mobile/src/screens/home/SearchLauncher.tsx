import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, Row, Text, Touchable } from '../../components';
import { colors, radii, shadows, spacing } from '../../theme';

/** Looks like the search bar, and opens it. */
export function SearchLauncher(): ReactNode {
  const navigation = useNavigation();
  const openSearch = (): void => navigation.navigate('Search');
  return (
    <Row style={styles.bar}>
      <Touchable onPress={openSearch} style={styles.example}>
        <Text color="secondary" numberOfLines={1} maxFontSizeMultiplier={1.25}>
          {t('search.placeholder')}
        </Text>
      </Touchable>
      <Touchable aria-label={t('search.title')} onPress={openSearch} style={styles.button}>
        <Icon name="search" color="inverse" />
      </Touchable>
    </Row>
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
  example: { flex: 1 },
  button: { alignItems: 'center', borderRadius: radii.control, backgroundColor: colors.primary },
});
