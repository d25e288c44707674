#!/bin/sh
# Parses every Swift file and runs the tests of ios/Core. Needs `swift` and `swiftc` on PATH.
set -eu
cd "$(dirname "$0")/../../ios"

find Paydial PaydialWidgets Shared Core/Sources Core/Tests -name '*.swift' -exec swiftc -parse {} +
swift test --disable-swift-testing --package-path Core
