const fs = require('node:fs/promises');
const path = require('node:path');
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

const RESOURCE_NAME = 'data_extraction_rules';

/**
 * From Android 12, `allowBackup: false` does not apply to a phone-to-phone transfer. These rules limit
 * that transfer to the database, and exclude everything from cloud backup.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withDataExtractionRules(config) {
  const configWithManifest = withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${RESOURCE_NAME}`;
    return modConfig;
  });

  return withDangerousMod(configWithManifest, [
    'android',
    async (modConfig) => {
      const outputDirectory = path.join(modConfig.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      await fs.mkdir(outputDirectory, { recursive: true });
      await fs.copyFile(
        path.join(__dirname, 'data-extraction-rules.xml'),
        path.join(outputDirectory, `${RESOURCE_NAME}.xml`),
      );
      return modConfig;
    },
  ]);
};
