#!/usr/bin/env bash
# Tests the Foundation-only Swift, then lints and parses all Swift. Requires Swift 6 on PATH.
set -euo pipefail
cd "$(dirname "$0")/../.."

if ! command -v swift >/dev/null; then
  echo 'swift was not found on PATH. Install Swift 6, or run .ci/run on Debian.' >&2
  exit 1
fi

# Build products stay outside the repository, where Metro and Jest would crawl them.
build_directory=${TMPDIR:-/tmp}/mitten-swift-build
for package in targets modules/mitten-watch; do
  swift test --disable-swift-testing --package-path "$package" --scratch-path "$build_directory/$package"
done

swift format lint --strict --recursive targets modules

# Type-checking SwiftUI, WatchConnectivity and Expo code needs Apple's SDK. Parsing does not.
find targets modules -name '*.swift' -not -path '*/.build/*' -print0 |
  xargs -0 -n 1 swiftc -frontend -parse
