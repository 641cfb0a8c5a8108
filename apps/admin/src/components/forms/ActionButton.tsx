import type { ActionInput, ActionName, ActionOutput } from '@goreto/core';
import type { ReactNode } from 'react';
import { useAction } from '../../data/useAction';
import { clearSelection } from '../../navigation/urlState';
import { Button, type ButtonProps } from '../base/Button';
import { ErrorBanner } from '../feedback/Banner';
import { useToast } from '../feedback/ToastProvider';

interface ActionButtonProps<Name extends ActionName> extends Pick<ButtonProps, 'variant'> {
  label: string;
  action: Name;
  input: ActionInput<Name>;
  describeResult(output: ActionOutput<Name>): string;
  /** Keeps the dialog open after an attempt that changed nothing. */
  isStillWaiting?(output: ActionOutput<Name>): boolean;
}

/** Runs an action that needs no form from a dialog's footer, then closes the dialog. */
export function ActionButton<Name extends ActionName>(props: ActionButtonProps<Name>): ReactNode {
  const showToast = useToast();
  const { mutate, isPending, error } = useAction(props.action, (output) => {
    if (!props.isStillWaiting?.(output)) clearSelection();
    showToast(props.describeResult(output));
  });
  return (
    <>
      {error && (
        <div className="order-first w-full">
          <ErrorBanner error={error} />
        </div>
      )}
      <Button variant={props.variant} isBusy={isPending} onClick={() => mutate(props.input)}>
        {props.label}
      </Button>
    </>
  );
}
