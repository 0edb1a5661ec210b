import type { ReactNode } from 'react';
import type { ScreenProps } from '../../../shared/navigation';
import { Screen, Text } from '../../../shared/ui';
import { addBreakOpportunities } from '../model/addBreakOpportunities';
import licenses from '../model/licenses.generated.json';

export default function LicenseScreen({ route }: ScreenProps<'License'>): ReactNode {
  const { name } = route.params;
  const license = licenses.find(entry => entry.name === name);
  return (
    <Screen title={name} isUserTitle>
      <Text variant="small">{license && addBreakOpportunities(license.text)}</Text>
    </Screen>
  );
}
