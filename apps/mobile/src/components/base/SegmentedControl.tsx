import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../../theme';
import { Row } from './Stack';
import { Text, useIsLargeText } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  options: readonly Value[];
  value: Value;
  getLabel(option: Value): string;
  onChange(option: NoInfer<Value>): void;
}

export function SegmentedControl<Value extends string>(
  props: SegmentedControlProps<Value>,
): ReactNode {
  const isLargeText = useIsLargeText();
  return (
    <Row role="tablist" wrap gap="xxs" style={styles.track}>
      {props.options.map((option) => {
        const isSelected = option === props.value;
        return (
          <Touchable
            key={option}
            role="tab"
            aria-selected={isSelected}
            onPress={() => props.onChange(option)}
            style={[
              styles.segment,
              !isLargeText && styles.equalWidth,
              isSelected && styles.selected,
            ]}
          >
            <Text
              variant={props.options.length > 3 ? 'label' : 'strong'}
              color={isSelected ? 'inverse' : 'body'}
              align="center"
            >
              {props.getLabel(option)}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  track: { padding: spacing.xxs, borderRadius: radii.control, backgroundColor: colors.border },
  segment: { flexGrow: 1, paddingHorizontal: spacing.xs, borderRadius: radii.small },
  equalWidth: { flexBasis: 0 },
  selected: { backgroundColor: colors.primary },
});
