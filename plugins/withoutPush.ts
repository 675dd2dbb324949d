import { withEntitlementsPlist, type ConfigPlugin } from "expo/config-plugins";

/**
 * expo-notifications always asks iOS for push, which local reminders don't need.
 * List this plugin first: changes to entitlements run in reverse order.
 */
const withoutPush: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (entitled) => {
    delete entitled.modResults["aps-environment"];
    return entitled;
  });

export default withoutPush;
