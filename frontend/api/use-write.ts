import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import type { Method } from 'axios';
import { use, useRef } from 'react';
import { isTransient } from '@/lib/failure';
import { device } from '@/lib/platform/device';
import { PropertyContext } from '@/lib/property';
import { client } from './client';

/** Sends one write, under the submission's idempotency key. */
export type Send = <Result = void>(method: Method, path: string, body?: unknown) => Promise<Result>;

export type Write<Input, Result = unknown> = UseMutationResult<Result, Error, Input>;

/**
 * Every write goes through here. The same input keeps its key until the server has answered, so a retry or a
 * double tap does nothing twice. Afterwards the property's lists are read again, also when the write was
 * refused, since a refusal often means that they are out of date.
 */
export function useWrite<Input = void, Result = void>(
  write: (input: Input, send: Send) => Promise<Result>,
): Write<Input, Result> {
  const queries = useQueryClient();
  const propertyId = use(PropertyContext)?.id;
  const unanswered = useRef(new Map<string, string>());

  return useMutation({
    mutationFn: (input: Input) =>
      write(input, async (method, url, data) => {
        const submission = JSON.stringify([method, url, data]);
        const key = unanswered.current.get(submission) ?? device.newKey();
        unanswered.current.set(submission, key);
        try {
          const response = await client.request({ method, url, data, headers: { 'Idempotency-Key': key } });
          unanswered.current.delete(submission);
          return response.data;
        } catch (error) {
          if (!isTransient(error)) unanswered.current.delete(submission);
          throw error;
        }
      }),
    onSettled(_result, error) {
      if (propertyId && !isTransient(error)) void queries.invalidateQueries({ queryKey: [propertyId] });
    },
  });
}
