import { useState } from 'react';
import { ValidationError } from '@/data/validation';
import { useAction, type Action } from '@/store/actions';

/** Like `useAction`, for a small form outside an `Editor`: a validation message is returned for display beside its field. */
export function useValidatedAction<Arguments extends unknown[]>(
  task: (...args: Arguments) => Promise<unknown>,
): Action<Arguments> & { error: string | undefined } {
  const [error, setError] = useState<string>();
  const action = useAction(async (...args: Arguments) => {
    setError(undefined);
    try {
      await task(...args);
    } catch (thrownError) {
      if (!(thrownError instanceof ValidationError)) throw thrownError;
      setError(thrownError.message);
    }
  });
  return { ...action, error };
}
