const { mkdir, writeFile } = require('node:fs/promises');
const { join } = require('node:path');

const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withGradleProperties,
} = require('expo/config-plugins');

// A song with an AI result takes about 3 kB, so 2,000 of them would fill AsyncStorage's default of 6 MB.
const DATABASE_SIZE = { type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '64' };

// Naming one folder leaves out all else, the keychain's preferences included.
const BACKUP_FOLDER = '<include domain="file" path="backup/" />';

const RULE_FILES = {
  backup_rules: `<full-backup-content>
  ${BACKUP_FOLDER}
</full-backup-content>`,
  data_extraction_rules: `<data-extraction-rules>
  <cloud-backup>${BACKUP_FOLDER}</cloud-backup>
  <device-transfer>${BACKUP_FOLDER}</device-transfer>
</data-extraction-rules>`,
};

const withDatabaseSize = (config) =>
  withGradleProperties(config, (mod) => {
    mod.modResults = [...mod.modResults.filter(({ key }) => key !== DATABASE_SIZE.key), DATABASE_SIZE];
    return mod;
  });

const withRuleReferences = (config) =>
  withAndroidManifest(config, (mod) => {
    Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$, {
      'android:fullBackupContent': '@xml/backup_rules',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
    return mod;
  });

const withRuleFiles = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const folder = join(mod.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      await mkdir(folder, { recursive: true });
      for (const [name, rules] of Object.entries(RULE_FILES)) {
        await writeFile(join(folder, `${name}.xml`), `<?xml version="1.0" encoding="utf-8"?>\n${rules}\n`);
      }
      return mod;
    },
  ]);

module.exports = (config) => withRuleFiles(withRuleReferences(withDatabaseSize(config)));
