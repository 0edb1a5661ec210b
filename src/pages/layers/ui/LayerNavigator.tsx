import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { useTranslate } from '../../../shared/i18n';
import type { RouteParams } from '../../../shared/navigation';
import { DocumentViewerScreen } from '../../../widgets/document-browser';
import { NoteEditorScreen } from '../../../widgets/note-browser';
import { layersLocales } from '../locales';
import { LayerContentScreen } from './LayerContentScreen';

const Stack = createNativeStackNavigator<RouteParams>();

/** A stack of its own, so that a lock also discards the history of what was open. */
export function LayerNavigator({ isNewLayer }: { isNewLayer: boolean }): ReactNode {
  const t = useTranslate(layersLocales);
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="LayerContent">
        {() => <LayerContentScreen isNewLayer={isNewLayer} />}
      </Stack.Screen>
      <Stack.Screen name="LayerNote">
        {({ route }) => <NoteEditorScreen noteId={route.params.noteId} />}
      </Stack.Screen>
      <Stack.Screen name="LayerFile">
        {({ route }) => (
          <DocumentViewerScreen title={t('title')} documentId={route.params.documentId} />
        )}
      </Stack.Screen>
    </Stack.Navigator>
  );
}
