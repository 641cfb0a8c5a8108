import type { ReactNode } from 'react';
import { Column, Row, Text, Thumbnail, useIsLargeText } from '../../components';

const LARGE_TEXT_PHOTO_SIZE = 44;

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
  const isLargeText = useIsLargeText();
  return (
    <Row gap="md" align={isLargeText ? 'flex-start' : 'center'}>
      <Thumbnail photoId={photoId} size={isLargeText ? LARGE_TEXT_PHOTO_SIZE : photoSize} />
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
