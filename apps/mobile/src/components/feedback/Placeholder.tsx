import { t } from 'i18next';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../theme';
import { Card } from '../base/Card';
import { Column, Row } from '../base/Stack';

const LINE_WIDTHS = ['85%', '45%', '65%'] as const;

/** Grey cards that stand where content is loading. */
export function Placeholder({ rowCount = 4 }: { rowCount?: number }): ReactNode {
  return (
    <Column accessible role="progressbar" aria-label={t('common.loading')} gap="md">
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index} isCompact>
          <Row gap="md">
            <View style={styles.photo} />
            <Column grow gap="md">
              {LINE_WIDTHS.map((width) => (
                <View key={width} style={[styles.line, { width }]} />
              ))}
            </Column>
          </Row>
        </Card>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  photo: { width: 76, height: 76, borderRadius: radii.small, backgroundColor: colors.divider },
  line: { height: 12, borderRadius: radii.badge, backgroundColor: colors.divider },
});
