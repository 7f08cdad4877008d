#!/usr/bin/env bash
# Builds the archive for the App Store. Needs a Mac with Xcode and CocoaPods. See docs/building.md.
set -euo pipefail
cd "$(dirname "$0")/.."
: "${APPLE_TEAM_ID:?is your Apple developer team}"
: "${BUILD_NUMBER:?is a whole number, higher than that of your last upload}"

APP_VARIANT=release npx expo prebuild --platform ios --clean
xcodebuild archive -workspace ios/FollowerAnalyzer.xcworkspace -scheme FollowerAnalyzer \
  -configuration Release -destination generic/platform=iOS -archivePath dist/FollowerAnalyzer.xcarchive \
  -allowProvisioningUpdates "DEVELOPMENT_TEAM=$APPLE_TEAM_ID"
echo 'Open dist/FollowerAnalyzer.xcarchive in Xcode and choose Distribute App.'
