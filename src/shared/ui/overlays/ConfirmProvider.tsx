import {
  useCallback,
  useEffect,
  useRef,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { commonLocales, useTranslate } from '../../i18n';
import { createRequiredContext } from '../../lib';
import { Button } from '../controls/Button';
import { Dialog } from './Dialog';

export interface ConfirmOptions {
  title: string;
  message: string;
  confirmLabel: string;
  /** Defaults to "Cancel". Null leaves only the confirm button, for a message to acknowledge. */
  cancelLabel?: string | null;
  isDestructive?: boolean;
}

interface ConfirmRequest extends ConfirmOptions {
  submitAnswer: (isConfirmed: boolean) => void;
}

const [SetRequestsContext, useSetRequests] =
  createRequiredContext<Dispatch<SetStateAction<ConfirmRequest[]>>>('ConfirmContext');

/**
 * Returns a function that asks a question and resolves with the answer. An open question is
 * cancelled when the calling component unmounts, so its text never outlives its screen.
 */
export function useConfirm(): (options: ConfirmOptions) => Promise<boolean> {
  const setRequests = useSetRequests();
  const latestRequest = useRef<ConfirmRequest>(null);
  useEffect(() => () => latestRequest.current?.submitAnswer(false), []);

  return useCallback(
    options =>
      new Promise(resolve => {
        const request: ConfirmRequest = {
          ...options,
          submitAnswer(isConfirmed) {
            setRequests(requests => requests.filter(other => other !== request));
            resolve(isConfirmed);
          },
        };
        latestRequest.current?.submitAnswer(false);
        latestRequest.current = request;
        setRequests(requests => [...requests, request]);
      }),
    [setRequests],
  );
}

function ConfirmDialog({ request }: { request: ConfirmRequest }): ReactNode {
  const t = useTranslate(commonLocales);
  const { title, message, confirmLabel, cancelLabel = t('cancel'), submitAnswer } = request;
  return (
    <Dialog title={title} message={message} onClose={() => submitAnswer(false)}>
      {cancelLabel !== null && (
        <Button variant="secondary" label={cancelLabel} onPress={() => submitAnswer(false)} />
      )}
      <Button
        variant={request.isDestructive ? 'danger' : 'primary'}
        label={confirmLabel}
        onPress={() => submitAnswer(true)}
      />
    </Dialog>
  );
}

export function ConfirmProvider({ children }: PropsWithChildren): ReactNode {
  const [requests, setRequests] = useState<ConfirmRequest[]>([]);
  return (
    <SetRequestsContext value={setRequests}>
      {children}
      {requests.length > 0 && <ConfirmDialog request={requests[0]} />}
    </SetRequestsContext>
  );
}
