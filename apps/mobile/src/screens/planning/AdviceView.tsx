import { ActionError, type ActionOutput } from '@goreto/core';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { Banner, Bullet, Card, EmptyState, Pill, Row, ScrollBody } from '../../components';
import { describeModelError } from './describeModelError';
import { ListingRow } from './ListingRow';

export function AdviceView({ advice }: { advice: ActionOutput<'planning.adviseTrek'> }): ReactNode {
  const { recommendations, relaxation, summary, modelError } = advice;
  return (
    <ScrollBody>
      {summary !== null && <Banner tone="purple" icon="sparkles" message={summary} />}
      {modelError && (
        <Banner
          tone="grey"
          icon="sparkles"
          message={describeModelError(new ActionError(modelError.code, modelError))}
        />
      )}
      {recommendations.length === 0 && (
        <EmptyState
          icon="trail-sign"
          title={t('advisor.noFit')}
          message={
            relaxation
              ? t(`advisor.relax.${relaxation.answer}`, relaxation)
              : t('home.emptyMessage')
          }
        />
      )}
      {recommendations.map(({ listing, reasons, cautions }, index) => (
        <Card key={listing.id} isCompact gap="sm">
          {index === 0 && (
            <Row>
              <Pill icon="trophy" label={t('advisor.bestMatch')} />
            </Row>
          )}
          <ListingRow listing={listing} />
          {reasons.map((reason) => (
            <Bullet key={reason} text={t(`advisor.factors.${reason}`)} />
          ))}
          {cautions.map((caution) => (
            <Bullet
              key={caution}
              icon="alert-circle"
              color="warning"
              text={t(`advisor.factors.${caution}`)}
            />
          ))}
        </Card>
      ))}
    </ScrollBody>
  );
}
