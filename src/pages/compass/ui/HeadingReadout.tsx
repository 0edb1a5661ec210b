import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useTranslate } from '../../../shared/i18n';
import { PixelText, Text } from '../../../shared/ui';
import { compassLocales } from '../locales';
import { getDirection, roundDegrees } from '../model/bearings';
import type { CompassStore } from '../model/compassState';

export function HeadingReadout({ store }: { store: CompassStore }): ReactNode {
  const t = useTranslate(compassLocales);
  const degrees = useStore(store, ({ headingDegrees }) =>
    headingDegrees === null ? null : roundDegrees(headingDegrees),
  );
  return (
    <View accessible>
      <PixelText size={44} align="center">
        {degrees === null ? '--' : `${degrees}°`}
      </PixelText>
      <Text color="secondaryText" align="center">
        {t(degrees === null ? 'waiting' : `direction.${getDirection(degrees)}`)}
      </Text>
    </View>
  );
}
