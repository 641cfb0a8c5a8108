import type { ReactNode } from 'react';
import { Column, Row, Text, Thumbnail } from '../../components';

interface TripSummaryProps {
  photoId: string | null | undefined;
  title: string;
  lines: string[];
  photoSize?: number;
  children?: ReactNode;
}

/** A thumbnail beside a title and supporting lines. */
export function TripSummary({
  photoId,
  title,
  lines,
  photoSize = 64,
  children,
}: TripSummaryProps): ReactNode {
  return (
    <Row gap="md">
      <Thumbnail photoId={photoId} size={photoSize} />
      <Column grow gap="xxs">
        <Text variant="heading">{title}</Text>
        {lines.map((line) => (
          <Text key={line} variant="caption">
            {line}
          </Text>
        ))}
        {children}
      </Column>
    </Row>
  );
}
