const {withEntitlementsPlist} = require('expo/config-plugins');

/** expo-notifications asks for Apple's push service, which the app never uses. */
module.exports = config =>
  withEntitlementsPlist(config, mod => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
