import { describeError } from '@goreto/core';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Button, type ButtonProps } from '../base/Button';
import { useToast } from '../feedback/ToastProvider';

/** Shows progress while `task` runs, and a toast when it fails. */
export function TaskButton({
  task,
  ...props
}: ButtonProps & { task(): Promise<unknown> }): ReactNode {
  const showToast = useToast();
  const { mutate, isPending } = useMutation({
    mutationFn: task,
    onError: (error) => showToast(describeError(error)),
  });
  return <Button isBusy={isPending} onClick={() => mutate()} {...props} />;
}
