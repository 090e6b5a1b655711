#!/bin/sh
# Xcode build phase. Info.plist allows only HTTPS: a debug build gains an exception for Metro and
# the development server, and any other build must name an HTTPS API.
set -eu

if [ "$CONFIGURATION" = Debug ]; then
  plutil -replace NSAppTransportSecurity.NSAllowsLocalNetworking -bool YES \
    "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
  exit 0
fi

case "${CHANGEOVER_API_URL:-}" in
  https://[!/]*) ;;
  *)
    echo "error: CHANGEOVER_API_URL (${CHANGEOVER_API_URL:-}) must be an https:// URL in a release build" >&2
    exit 1
    ;;
esac
