#!/bin/sh
# Lets a debug build reach Metro and the development server over HTTP.
set -eu

if [ "$CONFIGURATION" = Debug ]; then
  plist_path="$TARGET_BUILD_DIR/$INFOPLIST_PATH"
  plutil -replace NSAppTransportSecurity -json '{"NSAllowsLocalNetworking": true}' "$plist_path"
  plutil -replace NSLocalNetworkUsageDescription -string 'This build connects to the development server.' "$plist_path"
fi
