import { CATEGORIES } from '@goreto/core/startup';
import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, IconSquare, Row, Text, Touchable } from '../../components';
import { CATEGORY_STYLES } from '../listings/categoryStyles';

export function CategoryTiles(): ReactNode {
  const navigation = useNavigation();
  return (
    <Row wrap gap="xs" align="flex-start">
      {CATEGORIES.map((category) => (
        <Touchable
          key={category}
          style={styles.tile}
          onPress={() => navigation.navigate('SearchResults', { category })}
        >
          <Column align="center" gap="xs">
            <IconSquare
              name={CATEGORY_STYLES[category].icon}
              tone={CATEGORY_STYLES[category].tone}
              size={58}
            />
            <Text variant="label">{t(`categoryPlural.${category}`)}</Text>
          </Column>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ tile: { flexGrow: 1 } });
