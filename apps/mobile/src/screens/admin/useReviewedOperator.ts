import type { Operator } from '@goreto/core';
import { useState } from 'react';
import type { Resource } from '../../data/resource';
import { useOperator } from '../verification/useOperator';

interface ReviewedOperator {
  resource: Resource<Operator | null>;
  /** Set while the server has a newer submission than `resource`. */
  showNewSubmission?: () => void;
}

/** Follows the record but holds back a new submission, so that a decision refers to what was read. */
export function useReviewedOperator(operatorId: string): ReviewedOperator {
  const latest = useOperator(operatorId);
  const [displayed, setDisplayed] = useState<Operator | null>();
  const latestSubmissionId = latest.data?.submission?.id;
  const hasNewSubmission = Boolean(
    displayed && latestSubmissionId && latestSubmissionId !== displayed.submission?.id,
  );
  if (latest.isFromServer && !hasNewSubmission && displayed !== latest.data)
    setDisplayed(latest.data);
  return {
    resource: { ...latest, data: displayed },
    showNewSubmission: hasNewSubmission ? () => setDisplayed(latest.data) : undefined,
  };
}
