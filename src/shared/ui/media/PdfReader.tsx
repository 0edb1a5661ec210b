import { useState, type ReactNode } from 'react';
import { commonLocales, useTranslate } from '../../i18n';
import { useServices, type PdfViewProps } from '../../services';
import { useOpenedFile } from '../../storage';
import { useColors } from '../../theme';
import { Button } from '../controls/Button';
import { SecretField } from '../fields/SecretField';
import { Sheet } from '../overlays/Sheet';
import { LoadingState } from '../states/LoadingState';
import { MessageState } from '../states/MessageState';
import { LoadErrorState } from '../states/QueryContent';
import { useOpenExternalLink } from '../useOpenExternalLink';

interface PasswordProps {
  wasIncorrect: boolean;
  onSubmit: (password: string) => void;
}

function PasswordForm({ wasIncorrect, onSubmit }: PasswordProps): ReactNode {
  const t = useTranslate(commonLocales);
  const [password, setPassword] = useState('');
  return (
    <>
      <SecretField
        label={t('password')}
        autoFocus
        value={password}
        onChangeText={setPassword}
        onSubmitEditing={() => onSubmit(password)}
        errorMessage={wasIncorrect ? t('passwordIncorrect') : undefined}
      />
      <Button label={t('open')} onPress={() => onSubmit(password)} />
    </>
  );
}

function PasswordPrompt(props: PasswordProps): ReactNode {
  const t = useTranslate(commonLocales);
  const [isSheetOpen, setIsSheetOpen] = useState(true);
  return (
    <MessageState icon="interface-essential-key-lock" message={t('pdfLocked')}>
      <Button label={t('enterPassword')} onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && (
        <Sheet title={t('enterPassword')} onClose={() => setIsSheetOpen(false)}>
          <PasswordForm {...props} />
        </Sheet>
      )}
    </MessageState>
  );
}

interface PdfReaderProps extends Pick<PdfViewProps, 'ref' | 'initialPageNumber' | 'onPageChange'> {
  /** A path in the current store. */
  path: string;
}

/** A stored PDF, with its password prompt, its damaged state and confirmation of its links. */
export function PdfReader({ path, ...viewProps }: PdfReaderProps): ReactNode {
  const t = useTranslate(commonLocales);
  const { PdfView } = useServices();
  const colors = useColors();
  const file = useOpenedFile(path);
  const openExternalLink = useOpenExternalLink();
  const [password, setPassword] = useState<string>();
  const [failure, setFailure] = useState<'password' | 'damaged' | null>(null);

  if (file.status !== 'success') {
    return file.status === 'error' ? <LoadErrorState /> : <LoadingState />;
  }
  if (failure === 'damaged') {
    return <MessageState icon="interface-essential-file-error" message={t('pdfDamaged')} />;
  }
  if (failure === 'password') {
    return (
      <PasswordPrompt
        wasIncorrect={password !== undefined}
        onSubmit={typedPassword => {
          setPassword(typedPassword);
          setFailure(null);
        }}
      />
    );
  }
  return (
    <PdfView
      {...viewProps}
      path={file.absolutePath}
      password={password}
      backgroundColor={colors.fill}
      onLinkPress={openExternalLink}
      onError={setFailure}
    />
  );
}
