import type { ReactNode } from 'react';
import { useIsToolLocked } from '../../../entities/entitlement';
import { commonLocales, useTranslate } from '../../../shared/i18n';
import { useOpenRoute, useTools } from '../../../shared/navigation';
import { IconButton, Screen, ToolCell, ToolGrid } from '../../../shared/ui';
import { homeLocales } from '../locales';

export function HomeScreen(): ReactNode {
  const t = useTranslate(homeLocales);
  const tCommon = useTranslate(commonLocales);
  const tools = useTools();
  const isToolLocked = useIsToolLocked();
  const openRoute = useOpenRoute();

  return (
    <Screen
      title={tCommon('appName')}
      backButton="none"
      actions={
        <IconButton
          icon="search"
          label={tCommon('search')}
          onPress={() => openRoute({ name: 'Search' })}
        />
      }
    >
      {tools.map(
        tool => tool.HomePanel && <tool.HomePanel key={tool.id} isLocked={isToolLocked(tool)} />,
      )}
      <ToolGrid>
        {tools
          .filter(tool => !tool.HomePanel)
          .map(tool => (
            <ToolCell
              key={tool.id}
              tool={tool}
              isLocked={isToolLocked(tool)}
              accessibilityHint={isToolLocked(tool) ? t('needsLifetime') : undefined}
              onPress={() => openRoute(tool.initialRoute)}
            />
          ))}
      </ToolGrid>
    </Screen>
  );
}
