import type { ActionInput, ActionName, ActionOutput } from '@goreto/core';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useServices } from '../services';
import { refetchServerQueries } from './queryClient';

/** `onSuccess` runs even when the action's own change has unmounted the caller. */
export function useAction<Name extends ActionName>(
  name: Name,
  onSuccess: (output: ActionOutput<Name>) => unknown,
): UseMutationResult<ActionOutput<Name>, Error, ActionInput<Name>> {
  const { client } = useServices();
  return useMutation({
    mutationFn: (input) => client.callAction(name, input),
    onSuccess: (output) => onSuccess(output),
    // A refusal often means that the figures on screen are out of date.
    onSettled: () => refetchServerQueries(),
  });
}
