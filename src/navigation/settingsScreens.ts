import type { PlanNeed } from '../domain/billing/plan';
import { BackupScreen } from '../screens/backup/BackupScreen';
import { RestoreScreen } from '../screens/backup/RestoreScreen';
import { PaywallScreen } from '../screens/paywall/PaywallScreen';
import { AboutScreen } from '../screens/settings/AboutScreen';
import { BusinessScreen } from '../screens/settings/BusinessScreen';
import { InspectorScreen } from '../screens/settings/InspectorScreen';

declare global {
  interface StackRoutes {
    Inspector: undefined;
    Business: undefined;
    About: undefined;
    Backup: undefined;
    Restore: undefined;
    /** With a need, it closes by itself once there is a plan. */
    Paywall: { need: PlanNeed } | undefined;
  }
}

export const settingsScreens = {
  Inspector: InspectorScreen,
  Business: BusinessScreen,
  About: AboutScreen,
  Backup: BackupScreen,
  Restore: RestoreScreen,
  Paywall: PaywallScreen,
};
