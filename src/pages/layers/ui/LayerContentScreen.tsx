import { useState, type ReactNode } from 'react';
import { useTranslate } from '../../../shared/i18n';
import { OpenRouteContext, useOpenRoute } from '../../../shared/navigation';
import { SegmentedControl } from '../../../shared/ui';
import { DocumentListScreen } from '../../../widgets/document-browser';
import { NoteListScreen } from '../../../widgets/note-browser';
import { layersLocales } from '../locales';
import { UnsavedChangesNotice } from './UnsavedChangesNotice';
import { usePassphraseConfirmation } from './usePassphraseConfirmation';

export function LayerContentScreen({ isNewLayer }: { isNewLayer: boolean }): ReactNode {
  const t = useTranslate(layersLocales);
  const openRoute = useOpenRoute();
  const [tabName, setTabName] = useState<'notes' | 'files'>('notes');
  const { runConfirmed, confirmationSheet } = usePassphraseConfirmation(isNewLayer);
  const tabs = (
    <>
      <SegmentedControl
        role="tab"
        label={t('title')}
        values={['notes', 'files']}
        selectedValue={tabName}
        getLabel={value => t(`tab.${value}`)}
        onChange={setTabName}
      />
      {tabName === 'notes' && <UnsavedChangesNotice />}
    </>
  );

  return (
    // The only route that an empty layer opens is the editor of its first note.
    <OpenRouteContext value={target => runConfirmed(() => openRoute(target))}>
      {tabName === 'notes' ? (
        <NoteListScreen
          title={t('title')}
          tabs={tabs}
          getEditorRoute={noteId => ({ name: 'LayerNote', params: { noteId } })}
        />
      ) : (
        <DocumentListScreen
          title={t('title')}
          emptyMessage={t('noFiles')}
          subheader={tabs}
          guardImport={runConfirmed}
          getViewerRoute={({ id }) => ({ name: 'LayerFile', params: { documentId: id } })}
        />
      )}
      {confirmationSheet}
    </OpenRouteContext>
  );
}
