import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { sizes } from '../../theme';
import { Button, type ButtonProps } from '../base/Button';
import { SplitRow } from '../base/Stack';
import { Text } from '../base/Text';

export function SectionHeading({
  title,
  action,
}: {
  title: string;
  action?: ButtonProps;
}): ReactNode {
  return (
    <SplitRow
      style={styles.heading}
      accessory={action && <Button isCompact variant="text" {...action} />}
    >
      <Text variant="section" role="heading">
        {title}
      </Text>
    </SplitRow>
  );
}

const styles = StyleSheet.create({ heading: { minHeight: sizes.touchTarget, marginBottom: -6 } });
