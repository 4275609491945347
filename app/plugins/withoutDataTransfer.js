const {
  AndroidConfig,
  XML,
  withAndroidManifest,
  withDangerousMod,
} = require('expo/config-plugins');
const path = require('node:path');

const RULES = 'data_extraction_rules';
const DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];

const withRulesFile = config =>
  withDangerousMod(config, [
    'android',
    async mod => {
      const nothing = {
        exclude: DOMAINS.map(domain => ({$: {domain, path: '.'}})),
      };
      await XML.writeXMLAsync({
        path: path.join(
          mod.modRequest.platformProjectRoot,
          `app/src/main/res/xml/${RULES}.xml`,
        ),
        xml: {
          'data-extraction-rules': {
            'cloud-backup': nothing,
            'device-transfer': nothing,
          },
        },
      });
      return mod;
    },
  ]);

/**
 * From Android 12, `allowBackup: false` no longer stops a phone-to-phone
 * transfer, which would copy the medical profile.
 */
module.exports = config =>
  withAndroidManifest(withRulesFile(config), mod => {
    const {$} = AndroidConfig.Manifest.getMainApplicationOrThrow(
      mod.modResults,
    );
    $['android:dataExtractionRules'] = `@xml/${RULES}`;
    return mod;
  });
