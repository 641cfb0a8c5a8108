import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { hideToast, useToast } from '../../stores/toast';
import { colors, radii, shadows, sizes, spacing } from '../../theme';
import { Text } from '../base/Text';
import { Touchable } from '../base/Touchable';

const TOAST_DURATION_MS = 5000;
const BACKGROUND_COLORS = {
  success: colors.primaryDark,
  error: colors.danger,
  notice: colors.heading,
};

export function ToastHost(): ReactNode {
  const { toast } = useToast();
  const insets = useSafeAreaInsets();
  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const backgroundColor = BACKGROUND_COLORS[toast.kind];
  return (
    // Below the header, so that Back stays reachable.
    <View role="alert" style={[styles.position, { top: insets.top + sizes.control + spacing.sm }]}>
      <Touchable
        style={[styles.toast, { backgroundColor }]}
        onPress={() => {
          hideToast();
          toast.onPress?.();
        }}
      >
        <Text variant="strong" color="inverse">
          {toast.message}
        </Text>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  position: { position: 'absolute', left: spacing.xl, right: spacing.xl },
  toast: { padding: spacing.md, borderRadius: radii.small, boxShadow: shadows.bar },
});
