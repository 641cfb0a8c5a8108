import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radii, type ColorName } from '../../theme';
import { CountBadge } from './CountBadge';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  color?: ColorName;
  fill?: ColorName;
  badgeCount?: number;
  isDisabled?: boolean;
}

export function IconButton(props: IconButtonProps): ReactNode {
  const { fill = 'transparent', badgeCount = 0, isDisabled } = props;
  return (
    <Touchable
      aria-label={props.label}
      onPress={props.onPress}
      disabled={isDisabled}
      style={[styles.button, { backgroundColor: colors[fill] }, isDisabled && styles.disabled]}
    >
      <Icon name={props.icon} size={23} color={props.color} />
      <CountBadge count={badgeCount} style={styles.badge} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', borderRadius: radii.round },
  disabled: { opacity: 0.35 },
  badge: { position: 'absolute', top: 2, right: 1 },
});
