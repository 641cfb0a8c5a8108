import { formatMonthName, STAR_COUNTS, type Review } from '@goreto/core';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { Avatar, Banner, Column, Icon, Row, Text } from '../../components';
import { useLanguage } from '../../i18n/language';

/** `accessory` is shown at the right of the author. */
export function ReviewBody({
  review,
  accessory,
}: {
  review: Review;
  accessory?: ReactNode;
}): ReactNode {
  const [year, month] = review.travelMonth.split('-');
  const authorName = review.authorName || t('reviews.formerTraveller');
  const monthName = formatMonthName(Number(month), useLanguage());
  return (
    <Column gap="sm">
      <Row>
        <Avatar name={authorName} size={36} />
        <Column grow>
          <Row wrap>
            <Text variant="strong">{authorName}</Text>
            <Row
              accessible
              role="img"
              aria-label={t('reviews.stars', { count: review.rating })}
              gap="xxs"
            >
              {STAR_COUNTS.map((stars) => (
                <Icon
                  key={stars}
                  name={stars <= review.rating ? 'star' : 'star-outline'}
                  size={13}
                  color="star"
                />
              ))}
            </Row>
          </Row>
          <Text variant="caption">{t('reviews.travelled', { monthName, year })}</Text>
        </Column>
        {accessory}
      </Row>
      {review.text !== '' && <Text>{review.text}</Text>}
      {review.reply !== null && (
        <Banner
          tone="grey"
          icon="return-down-forward"
          title={t('reviews.operatorReply')}
          message={review.reply}
        />
      )}
    </Column>
  );
}
