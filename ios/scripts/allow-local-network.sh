#!/bin/sh
# Metro and the Firebase emulators speak plain HTTP on the local network. The
# exception goes into the built Info.plist, so that a release never carries it.
set -eu
[ "$CONFIGURATION" = Debug ] || exit 0

plist="$TARGET_BUILD_DIR/$INFOPLIST_PATH"
plutil -replace NSAppTransportSecurity.NSAllowsLocalNetworking -bool YES "$plist"
plutil -replace NSLocalNetworkUsageDescription \
  -string "This debug build loads its code and data from your computer." "$plist"
