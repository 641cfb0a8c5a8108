import type { ReactNode } from 'react';
import { ReasonField } from '../../components/forms/Field';
import { FormButton } from '../../components/forms/FormButton';
import { clearSelection } from '../../navigation/urlState';

export function HideReviewButton({ reviewId }: { reviewId: string }): ReactNode {
  return (
    <FormButton
      variant="danger"
      wording="hideReview"
      action="staff.hideReview"
      input={{ reviewId, reason: '' }}
      onDone={clearSelection}
    >
      <ReasonField />
    </FormButton>
  );
}
