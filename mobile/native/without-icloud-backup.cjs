const { withAppDelegate } = require('expo/config-plugins');

const ANCHOR = '    let delegate = ReactNativeDelegate()\n';

// The databases and photos are all under Documents.
const EXCLUDE = `    var documents = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
    var notBackedUp = URLResourceValues()
    notBackedUp.isExcludedFromBackup = true
    try? documents.setResourceValues(notBackedUp)

`;

/** iOS has no setting that keeps an app out of backups, so the app marks its folder at each launch. */
module.exports = (config) =>
  withAppDelegate(config, (withFile) => {
    const file = withFile.modResults;
    if (!file.contents.includes(ANCHOR)) {
      throw new Error('AppDelegate.swift has changed: update native/without-icloud-backup.cjs.');
    }
    file.contents = file.contents.replace(EXCLUDE, '').replace(ANCHOR, EXCLUDE + ANCHOR);
    return withFile;
  });
