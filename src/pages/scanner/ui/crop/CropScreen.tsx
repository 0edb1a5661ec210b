import { useLayoutEffect, type ReactNode } from 'react';
import { commonLocales, useTranslate } from '../../../../shared/i18n';
import type { ScreenProps } from '../../../../shared/navigation';
import { CAMERA_PALETTE, ThemeContext } from '../../../../shared/theme';
import { Button, QueryScreen, Screen, Text, Toolbar, ToolbarButton } from '../../../../shared/ui';
import { scannerLocales } from '../../locales';
import type { ScanPage } from '../../model/scan';
import { useDraft } from '../../model/scanQueries';
import { withDraftGate } from '../withDraftGate';
import { CropCanvas } from './CropCanvas';
import { useCropEditor } from './useCropEditor';

// A larger hint would leave the photo too small to place its corners.
const MAX_HINT_FONT_SCALE = 1.3;

function CropEditor({ page, onSaved }: { page: ScanPage; onSaved: () => void }): ReactNode {
  const t = useTranslate(scannerLocales);
  const tCommon = useTranslate(commonLocales);
  const editor = useCropEditor(page, onSaved);
  return (
    <Screen
      title={t('crop')}
      backButton="close"
      layout="fullBleed"
      subheader={
        page.corners === null && (
          <Text variant="small" color="secondaryText" maxFontSizeMultiplier={MAX_HINT_FONT_SCALE}>
            {t('noEdgesFound')}
          </Text>
        )
      }
      footer={
        <>
          <Toolbar>
            <ToolbarButton
              icon="wand"
              label={t('findEdges')}
              isDisabled={editor.isDetecting}
              onPress={editor.findEdges}
            />
            <ToolbarButton icon="scale" label={t('wholePhoto')} onPress={editor.selectWholePhoto} />
            <ToolbarButton icon="redo" label={t('rotate')} onPress={editor.rotatePhoto} />
          </Toolbar>
          <Button label={tCommon('done')} onPress={editor.saveCrop} />
        </>
      }
    >
      <CropCanvas page={page} rotation={editor.rotation} corners={editor.corners} />
    </Screen>
  );
}

function CropScreen({ navigation, route }: ScreenProps<'ScannerCrop'>): ReactNode {
  const t = useTranslate(scannerLocales);
  const draft = useDraft();
  const { pageId } = route.params;
  const page = draft.data && (draft.data.pages.find(({ id }) => id === pageId) ?? null);

  // Dragging a handle near the left edge must not start iOS's swipe back.
  useLayoutEffect(() => navigation.setOptions({ gestureEnabled: false }), [navigation]);

  function openNextScreen(): void {
    const nextPage = draft.data?.pages.find(({ id, corners }) => corners === null && id !== pageId);
    if (nextPage) navigation.setParams({ pageId: nextPage.id });
    else navigation.goBack();
  }

  return (
    <ThemeContext value={CAMERA_PALETTE}>
      <QueryScreen title={t('crop')} query={{ ...draft, data: page }}>
        {loadedPage => <CropEditor key={pageId} page={loadedPage} onSaved={openNextScreen} />}
      </QueryScreen>
    </ThemeContext>
  );
}

export default withDraftGate(CropScreen);
