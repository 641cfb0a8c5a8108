import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column, Logo, Page, Ridges, ScrollBody } from '../../components';
import { colors, radii, ridgePalettes, spacing } from '../../theme';
import { LanguageSwitch } from './LanguageSwitch';

/** The height that the sign-in form needs. The drawing gets the rest. */
const FORM_HEIGHT = 465;
const MIN_DRAWING_HEIGHT = 150;
const MAX_DRAWING_HEIGHT = 340;

/** The frame of the screens before the app: the mark over a range, then a form. */
export function WelcomeLayout({ children }: { children: ReactNode }): ReactNode {
  const { top } = useSafeAreaInsets();
  const window = useWindowDimensions();
  const freeHeight = Math.min(window.height - FORM_HEIGHT * window.fontScale, MAX_DRAWING_HEIGHT);
  const height = Math.max(freeHeight, top + MIN_DRAWING_HEIGHT);
  return (
    <Page>
      <ScrollBody style={styles.body}>
        <LinearGradient
          colors={[colors.surface, ridgePalettes.mist[0]]}
          style={[styles.drawing, { height, paddingTop: top, paddingBottom: height * 0.48 }]}
        >
          <Ridges palette="meadow" height={height * 0.56} />
          <Logo isLarge />
        </LinearGradient>
        <Column gap="md" style={styles.form}>
          {children}
          <Column align="center">
            <LanguageSwitch />
          </Column>
        </Column>
      </ScrollBody>
    </Page>
  );
}

const styles = StyleSheet.create({
  body: { paddingHorizontal: 0, paddingTop: 0 },
  drawing: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderBottomLeftRadius: radii.sheet,
    borderBottomRightRadius: radii.sheet,
  },
  form: { paddingTop: spacing.xs, paddingHorizontal: spacing.xl },
});
