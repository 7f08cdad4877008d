#!/usr/bin/env bash
# Builds and signs the bundle for Google Play. Needs the Android SDK. See docs/building.md.
set -euo pipefail
cd "$(dirname "$0")/.."
: "${KEYSTORE_FILE:?is the absolute path of your upload keystore}" "${KEYSTORE_PASSWORD:?}" "${KEY_ALIAS:?}"
: "${BUILD_NUMBER:?is a whole number, higher than that of your last upload}"

# A clean project, so that a development build's internet permission cannot linger.
APP_VARIANT=release npx expo prebuild --platform android --clean
cd android
./gradlew bundleRelease \
  "-Pandroid.injected.signing.store.file=$KEYSTORE_FILE" \
  "-Pandroid.injected.signing.store.password=$KEYSTORE_PASSWORD" \
  "-Pandroid.injected.signing.key.alias=$KEY_ALIAS" \
  "-Pandroid.injected.signing.key.password=${KEY_PASSWORD:-$KEYSTORE_PASSWORD}"
echo 'Upload android/app/build/outputs/bundle/release/app-release.aab'
