import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useRef } from 'react';
import type {
  CallInput,
  CallName,
  CallOutput,
} from '../../../domain/calls/contract';
import { Refusal } from '../../../domain/calls/errors';
import { useEnvironment } from '../../context/EnvironmentContext';
import { useFeedback } from '../../context/FeedbackContext';
import type { CrashArea } from '../../device/device';
import { call } from '../../services/calls';
import { hasCode } from '../../services/failure';
import { LISTING_TOPICS, outdate, type Topic } from './loadable';

export interface ActionOptions<Input, Output> {
  onDone?(output: Output, input: Input): void;
  onFailed?(error: unknown, input: Input): void;
  /** The screen shows `error` itself, so there is no toast. */
  inline?: boolean;
  outdates?: readonly Topic[];
  area?: CrashArea;
}

export interface Action<Input> {
  /** Ignored while an earlier run is under way, so a double tap acts once. */
  run(input: Input): void;
  busy: boolean;
  error: unknown;
  reset(): void;
}

export const useAction = <Input = void, Output = unknown>(
  perform: (input: Input) => Promise<Output>,
  {
    onDone,
    onFailed,
    inline,
    outdates = [],
    area = 'other',
  }: ActionOptions<Input, Output> = {},
): Action<Input> => {
  const { device } = useEnvironment();
  const { toastError } = useFeedback();
  const queryClient = useQueryClient();
  const running = useRef(false);

  const { mutate, isPending, error, reset } = useMutation({
    mutationFn: perform,
    onSuccess: (output, input) => onDone?.(output, input),
    onError: (failure, input) => {
      if (
        !(failure instanceof Refusal) ||
        hasCode(failure, 'unknown', 'send-failed')
      ) {
        device.reportCrash(failure, area);
      }
      if (!inline) {
        toastError(failure);
      }
      onFailed?.(failure, input);
    },
    onSettled: () => {
      running.current = false;
      outdate(queryClient, outdates);
    },
  });

  return {
    run: input => {
      if (!running.current) {
        running.current = true;
        mutate(input);
      }
    },
    busy: isPending,
    error,
    reset,
  };
};

/** What each call can change, whether it succeeds or finds the screen out of date. */
const OUTDATED_BY: Partial<Record<CallName, readonly Topic[]>> = {
  changeListing: LISTING_TOPICS,
  removeListing: LISTING_TOPICS,
  setSuspension: ['moderation', ...LISTING_TOPICS],

  changeRequest: ['requests'],
  answerRequest: ['requests'],
  postReview: ['reviews', 'profiles'],
};

export const useCall = <Name extends CallName>(
  name: Name,
  options?: ActionOptions<CallInput<Name>, CallOutput<Name>>,
): Action<CallInput<Name>> => {
  const { backend } = useEnvironment();
  return useAction(input => call(backend, name, input), {
    outdates: OUTDATED_BY[name],
    ...options,
  });
};
