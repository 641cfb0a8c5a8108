import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../theme';
import { Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ToggleRowProps {
  label: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** The whole row is the switch, which gives it a full-size target and one stop for screen readers. */
export function ToggleRow({ label, isOn, onChange }: ToggleRowProps): ReactNode {
  return (
    <Touchable role="switch" aria-checked={isOn} onPress={() => onChange(!isOn)}>
      <Row gap="md">
        <Text variant="strong" grow>
          {label}
        </Text>
        <View style={[styles.track, isOn && styles.activeTrack]}>
          <View style={styles.thumb} />
        </View>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: { width: 48, padding: 3, borderRadius: radii.round, backgroundColor: colors.secondary },
  activeTrack: { alignItems: 'flex-end', backgroundColor: colors.primary },
  thumb: { width: 22, height: 22, borderRadius: radii.round, backgroundColor: colors.surface },
});
