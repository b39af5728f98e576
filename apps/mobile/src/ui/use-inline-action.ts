import { useState } from 'react';
import { reportUnexpectedError } from '../expected-errors';
import { useAction, useErrorMessage } from './use-action';

interface InlineAction {
  runAction: (operation: () => Promise<unknown>) => void;
  state: 'enabled' | 'busy';
  errorMessage: string | undefined;
}

/** Like `useAction`, but it returns a failure as a message to show beside a field. */
export function useInlineAction(): InlineAction {
  const getErrorMessage = useErrorMessage();
  const [errorMessage, setErrorMessage] = useState<string>();
  const action = useAction(async (operation: () => Promise<unknown>) => {
    setErrorMessage(undefined);
    await operation().catch((error: unknown) => {
      reportUnexpectedError(error);
      setErrorMessage(getErrorMessage(error));
    });
  });
  return { ...action, errorMessage };
}
