import { lazy } from 'react';
import type { ToolDefinition } from '../../shared/navigation';
import { vaultLocales } from './locales';

export const vaultTool: ToolDefinition = {
  id: 'vault',
  icon: 'business-products-safe',
  isPaid: true,
  locales: vaultLocales,
  initialRoute: { name: 'Vault' },
  screens: {
    Vault: lazy(() => import('./ui/VaultScreen')),
    VaultFile: lazy(() => import('./ui/VaultFileScreen')),
    VaultImage: lazy(() => import('./ui/VaultImageScreen')),
    VaultSettings: lazy(() => import('./ui/VaultSettingsScreen')),
    VaultPinChange: lazy(() => import('./ui/PinChangeScreen')),
    VaultUnlock: lazy(() => import('./ui/VaultUnlockScreen')),
  },
};
