import { useState } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { useTranslate } from '../../../../shared/i18n';
import { WHOLE_PHOTO_CORNERS } from '../../../../shared/imaging/geometry';
import type { Corners, Rotation } from '../../../../shared/imaging/types';
import { useServices } from '../../../../shared/services';
import { useStoreMutation } from '../../../../shared/storage';
import { useToast } from '../../../../shared/ui';
import { scannerLocales } from '../../locales';
import { applyRotation, undoRotation } from '../../model/cropGeometry';
import { setPageCrop } from '../../model/pageRepository';
import { getNextRotation, getPageEdits, type ScanPage } from '../../model/scan';
import { useChangeDraft } from '../../model/scanQueries';

interface CropEditorState {
  /** In the photo as it is shown, after `rotation`. */
  corners: SharedValue<Corners>;
  rotation: Rotation;
  isDetecting: boolean;
  findEdges: () => void;
  selectWholePhoto: () => void;
  rotatePhoto: () => void;
  saveCrop: () => void;
}

export function useCropEditor(page: ScanPage, onSaved: () => void): CropEditorState {
  const t = useTranslate(scannerLocales);
  const { imageProcessor } = useServices();
  const { showToast } = useToast();
  const { mutate: changeDraft } = useChangeDraft();
  const [rotation, setRotation] = useState(page.rotation);
  const corners = useSharedValue(applyRotation(getPageEdits(page).corners, page.rotation));

  const detection = useStoreMutation(
    [],
    async ({ media }) => imageProcessor.analyzePhoto(await media.readFile(page.photoPath)),
    {
      onSuccess(analysis) {
        if (analysis.corners) corners.set(applyRotation(analysis.corners, rotation));
        else showToast({ message: t('noEdgesFound'), tone: 'info' });
      },
    },
  );

  return {
    corners,
    rotation,
    isDetecting: detection.isPending,
    findEdges: () => detection.mutate(),
    selectWholePhoto: () => corners.set(WHOLE_PHOTO_CORNERS),
    rotatePhoto() {
      corners.set(applyRotation(corners.get(), 90));
      setRotation(getNextRotation(rotation));
    },
    saveCrop() {
      const crop = { corners: undoRotation(corners.get(), rotation), rotation };
      changeDraft(transaction => setPageCrop(transaction, page.id, crop), { onSuccess: onSaved });
    },
  };
}
