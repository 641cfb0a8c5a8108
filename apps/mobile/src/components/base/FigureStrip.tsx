import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row } from './Stack';
import { Text } from './Text';

interface FigureStripProps {
  figures: { label: string; value: string }[];
  isOnForest?: boolean;
}

/** A few figures side by side, each over its label. */
export function FigureStrip({ figures, isOnForest }: FigureStripProps): ReactNode {
  return (
    <Row wrap align="flex-start">
      {figures.map(({ label, value }) => (
        <Column accessible key={label} align="center" style={styles.figure}>
          <Text variant="heading" color={isOnForest ? 'inverse' : 'heading'}>
            {value}
          </Text>
          <Text variant="caption" color={isOnForest ? 'onForest' : 'secondary'}>
            {label}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ figure: { flexGrow: 1 } });
