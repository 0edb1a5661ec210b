import type { ReactNode } from 'react';
import { useEntitlement } from '../../../entities/entitlement';
import { useTranslate } from '../../../shared/i18n';
import type { ToolDefinition } from '../../../shared/navigation';
import { QueryScreen } from '../../../shared/ui';
import { OfferScreen } from './OfferScreen';

interface LifetimeGateProps {
  tool: ToolDefinition;
  children: ReactNode;
}

/** Shows the offer in place of a paid screen, which then appears as soon as Lifetime is owned. */
export function LifetimeGate({ tool, children }: LifetimeGateProps): ReactNode {
  const title = useTranslate(tool.locales)('title');
  const entitlement = useEntitlement();
  if (entitlement.data === null) return <OfferScreen highlightedToolId={tool.id} />;
  return (
    <QueryScreen title={title} query={entitlement}>
      {() => children}
    </QueryScreen>
  );
}
