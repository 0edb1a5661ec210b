import type { ReactNode } from 'react';
import type { ScreenProps } from '../../../shared/navigation';
import { Screen, Text } from '../../../shared/ui';
import licenses from '../model/licenses.generated.json';

export default function LicenseScreen({ route }: ScreenProps<'License'>): ReactNode {
  const { name } = route.params;
  return (
    <Screen title={name} isUserTitle>
      <Text variant="small" selectable>
        {licenses.find(entry => entry.name === name)?.text}
      </Text>
    </Screen>
  );
}
