import { useMutation } from '@tanstack/react-query';
import { hideErrorToast, showErrorToast } from '../stores/toast';

export interface Task<Argument> {
  run(argument: Argument): void;
  isRunning: boolean;
}

/** Async work started by a button. A failure is shown as a toast, until the next attempt. */
export function useTask<Argument = void>(
  task: (argument: Argument) => Promise<unknown>,
): Task<Argument> {
  const { mutate, isPending } = useMutation({
    mutationFn: task,
    onMutate: hideErrorToast,
    onError: showErrorToast,
  });
  return { run: mutate, isRunning: isPending };
}
