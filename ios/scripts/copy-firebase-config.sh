#!/bin/sh
# A file reference in the project would fail the build when the file is absent.
set -eu

source_path="$SRCROOT/GoogleService-Info.plist"
destination_path="$TARGET_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH/GoogleService-Info.plist"

if [ -f "$source_path" ]; then
  cp "$source_path" "$destination_path"
else
  rm -f "$destination_path"
  echo "note: $source_path is absent, so this build sends no crash reports."
fi
