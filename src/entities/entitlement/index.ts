export {
  useEntitlement,
  useEntitlementRecheck,
  useIsToolLocked,
  useSaveEntitlement,
} from './model/entitlementQueries';
