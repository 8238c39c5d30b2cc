#!/bin/sh
# Tests the Foundation-only Swift, and checks the syntax of the files that need Apple's SDK.
set -eu
cd "$(dirname "$0")/.."

for file in mobile/native/*.swift mobile/targets/counter/*.swift mobile/targets/counter/_shared/*.swift; do
  swiftc -parse "$file"
done

swift test --package-path mobile/swift-tests --scratch-path .build/swift "$@"
