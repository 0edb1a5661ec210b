import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { savedLocationSetting } from '../../../entities/saved-location';
import { LocationPrompt, LocationSheet } from '../../../features/choose-location';
import { useTranslate } from '../../../shared/i18n';
import { useSetting } from '../../../shared/storage';
import { IconButton, Notice, Screen } from '../../../shared/ui';
import { compassLocales } from '../locales';
import { CalibrationHint } from './CalibrationHint';
import { CompassDial } from './CompassDial';
import { HeadingReadout } from './HeadingReadout';
import { QiblaBearing, QiblaPanel } from './QiblaPanel';
import { useCompassStore } from './useCompassStore';

export default function CompassScreen(): ReactNode {
  const t = useTranslate(compassLocales);
  const [location] = useSetting(savedLocationSetting);
  const store = useCompassStore(location);
  const isUnavailable = useStore(store, state => state.isUnavailable);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const openSheet = (): void => setIsSheetOpen(true);
  const needsPrompt = isUnavailable && location === null;

  return (
    <Screen
      title={t('title')}
      layout={needsPrompt ? 'fullBleed' : 'scroll'}
      actions={<IconButton icon="map-pin" label={t('location')} onPress={openSheet} />}
    >
      {needsPrompt && (
        <LocationPrompt icon="map-navigation-compass-direction" message={t('needsLocation')} />
      )}
      {isUnavailable && location && <QiblaBearing location={location} />}
      {!isUnavailable && (
        <>
          <HeadingReadout store={store} />
          <CompassDial store={store} location={location} />
          {location ? (
            <QiblaPanel store={store} location={location} />
          ) : (
            <Notice
              message={t('magneticOnly')}
              action={{ label: t('setLocation'), onPress: openSheet }}
            />
          )}
          <CalibrationHint store={store} />
        </>
      )}
      {isSheetOpen && <LocationSheet onClose={() => setIsSheetOpen(false)} />}
    </Screen>
  );
}
