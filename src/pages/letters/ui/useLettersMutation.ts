import type { UseMutationResult } from '@tanstack/react-query';
import { getErrorMessage } from '../../../shared/i18n';
import { useStoreMutation } from '../../../shared/storage';
import { useToast } from '../../../shared/ui';
import { LETTERS_RESOURCE } from '../model/letter';
import { getLetterErrorMessage } from '../model/letterErrors';
import { useLettersContext, type LettersContext } from '../model/lettersContext';

/** A mutation that uses the card's keys. Its error toast names the cause of an expected failure. */
export function useLettersMutation<Input = void, Result = void>(
  operation: (context: LettersContext, input: Input) => Promise<Result>,
  onSuccess?: (result: Result) => void,
): UseMutationResult<Result, Error, Input> {
  const context = useLettersContext();
  const { showToast } = useToast();
  return useStoreMutation([LETTERS_RESOURCE], (_store, input: Input) => operation(context, input), {
    onSuccess,
    onError: error =>
      showToast({ message: getLetterErrorMessage(error) ?? getErrorMessage(error), tone: 'error' }),
  });
}
