import { CodeGenerator, type ConfigPlugin, withAppDelegate } from 'expo/config-plugins';

const EXCLUSION_SOURCE = `    for directory in [FileManager.SearchPathDirectory.documentDirectory, .libraryDirectory] {
      do {
        var directoryUrl = FileManager.default.urls(for: directory, in: .userDomainMask)[0]
        var resourceValues = URLResourceValues()
        resourceValues.isExcludedFromBackup = true
        try directoryUrl.setResourceValues(resourceValues)
      } catch {
        NSLog("Failed to exclude a directory from backups: %@", error.localizedDescription)
      }
    }`;

/** At each launch, excludes Documents (stores, queued photos) and Library (geofences) from backups. */
const withIosBackupExclusion: ConfigPlugin = (config) =>
  withAppDelegate(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      tag: 'backup-exclusion',
      src: mod.modResults.contents,
      newSrc: EXCLUSION_SOURCE,
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '//',
    }).contents;
    return mod;
  });

export default withIosBackupExclusion;
