import { useMutation, useQueryClient, type QueryKey } from '@tanstack/react-query';
import { useToast } from '../components/ToastProvider';

interface ActionOptions<Input> {
  run: (input: Input) => Promise<unknown>;
  /** Queries to refetch afterwards, also after a failure: only the reply may have been lost. */
  staleKeys?: QueryKey[];
  successMessage: string;
}

/** A mutation that confirms its success with a toast. Show its `error` with ErrorNotice. */
export function useAction<Input = void>({
  run,
  staleKeys = [],
  successMessage,
}: ActionOptions<Input>) {
  const queryClient = useQueryClient();
  const showToast = useToast();
  return useMutation({
    mutationFn: (input: Input) => run(input),
    onSuccess: () => showToast(successMessage),
    onSettled: () =>
      Promise.all(staleKeys.map((queryKey) => queryClient.invalidateQueries({ queryKey }))),
  });
}
