module.exports = {
  dependencies: {
    '@react-native-firebase/crashlytics': {
      platforms: {
        ios: {
          // The library's own phase runs in debug builds too, which have no
          // GoogleService-Info.plist.
          scriptPhases: [
            {
              name: 'Upload symbols to Crashlytics',
              script: '"$PROJECT_DIR/scripts/upload-symbols.sh"',
              execution_position: 'after_compile',
              input_files: [
                '$(DWARF_DSYM_FOLDER_PATH)/$(DWARF_DSYM_FILE_NAME)/Contents/Resources/DWARF/$(TARGET_NAME)',
                '$(BUILT_PRODUCTS_DIR)/$(INFOPLIST_PATH)',
              ],
            },
          ],
        },
      },
    },
  },
};
