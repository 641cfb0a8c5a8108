import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { sizes } from '../../theme';
import { Button, type ButtonProps } from '../base/Button';
import { Row } from '../base/Stack';
import { Text } from '../base/Text';

export function SectionHeading({
  title,
  action,
}: {
  title: string;
  action?: ButtonProps;
}): ReactNode {
  return (
    <Row style={styles.heading}>
      <Text variant="section" role="heading" grow>
        {title}
      </Text>
      {action && <Button isCompact variant="text" {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({ heading: { minHeight: sizes.touchTarget, marginBottom: -6 } });
