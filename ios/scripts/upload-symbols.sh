#!/bin/sh
set -eu

if [ "$CONFIGURATION" != Debug ]; then
  "$PODS_ROOT/FirebaseCrashlytics/run" -gsp "$PROJECT_DIR/GoogleService-Info.plist"
fi
