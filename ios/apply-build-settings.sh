#!/bin/bash
# A build phase: writes the version and the API address into the built Info.plist.
set -euo pipefail

cd "$SRCROOT/.."
api_url="${LOTLIGHT_API_URL:-}"
version="$("$NODE_BINARY" --print 'require("./package.json").version')"

set_key() {
  plutil -replace "$@" "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
}

if [[ "$CONFIGURATION" == Debug ]]; then
  # Metro and the dev server speak plain HTTP.
  set_key NSAppTransportSecurity -json '{"NSAllowsLocalNetworking": true}'
else
  "$NODE_BINARY" scripts/checkApiUrl.js "$api_url"
fi

set_key LotlightApiUrl -string "$api_url"
set_key CFBundleShortVersionString -string "$version"
set_key CFBundleVersion -string "$version"
