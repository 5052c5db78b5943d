#!/bin/bash
# Xcode's first build phase: stops a release whose settings are missing or stale.
set -e
[ "$CONFIGURATION" = Debug ] && exit 0

cd "$SRCROOT/.."
"$NODE_BINARY" --import tsx scripts/release/checkSettings.ts ios

if [ settings.json -nt ios/Settings.generated.xcconfig ]; then
  echo "error: settings.json has changed. Run 'bundle exec pod install' in ios/." >&2
  exit 1
fi
