import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing, type Tone } from '../../theme';
import { IconSquare, type IconName } from './Icon';
import { Text, useIsLargeText } from './Text';
import { Touchable } from './Touchable';

export interface Tile {
  icon: IconName;
  tone: Tone;
  label: string;
  /** Makes the tile a radio button. */
  isSelected?: boolean;
  isDisabled?: boolean;
  onPress(): void;
}

/** A grid of labelled icons. Large text gets two columns. */
export function Tiles({ tiles, columnCount }: { tiles: Tile[]; columnCount: number }): ReactNode {
  const width = `${Math.floor(100 / (useIsLargeText() ? 2 : columnCount))}%` as const;
  return (
    <View style={styles.grid}>
      {tiles.map(({ icon, tone, label, isSelected, isDisabled, onPress }) => (
        <Touchable
          key={label}
          role={isSelected === undefined ? 'button' : 'radio'}
          aria-checked={isSelected}
          disabled={isDisabled}
          onPress={onPress}
          style={[
            styles.tile,
            { width },
            isSelected && styles.selected,
            isDisabled && styles.disabled,
          ]}
        >
          <IconSquare name={icon} tone={tone} size={44} />
          <Text variant="label" align="center" color={isSelected ? 'primary' : undefined}>
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  tile: {
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: spacing.xxs,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
    borderRadius: radii.card,
    borderWidth: 1.5,
    borderColor: colors.transparent,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryPale },
  disabled: { opacity: 0.55 },
});
