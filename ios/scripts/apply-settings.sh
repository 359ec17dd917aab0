#!/bin/sh
set -eu

if [ "$CONFIGURATION" = Debug ]; then
  # Added here and not in Info.plist, so that no release can allow plain HTTP.
  plutil -replace NSAppTransportSecurity -json '{"NSAllowsLocalNetworking":true}' \
    "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
  exit
fi

cd "$PROJECT_DIR/.."
"$NODE_BINARY" src/device/checkSettings.js

if [ ! -f ios/GoogleService-Info.plist ]; then
  echo "error: ios/GoogleService-Info.plist is missing. See docs/phone-builds.md." >&2
  exit 1
fi

# As a resource of the project, it would stop a debug build that lacks it.
cp ios/GoogleService-Info.plist "$TARGET_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH/"
