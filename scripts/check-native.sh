#!/usr/bin/env bash
# Checks the native code as far as is possible without the Android SDK. It does not type-check Kotlin.
# Needs ktlint and actionlint on PATH.
set -euo pipefail
cd "$(dirname "$0")/.."

output_directory=build/codegen
library_name=$(node -p "require('./package.json').codegenConfig.name")
java_package=$(node -p "require('./package.json').codegenConfig.android.javaPackageName")

# These are the two commands that Gradle runs. `react-native codegen` ignores javaPackageName.
rm -rf "$output_directory"
mkdir -p "$output_directory"
node node_modules/@react-native/codegen/lib/cli/combine/combine-js-to-schema-cli.js \
  --platform android "$output_directory/schema.json" src/specs
node node_modules/react-native/scripts/generate-specs-cli.js --platform android \
  --schemaPath "$output_directory/schema.json" --outputDir "$output_directory" \
  --libraryName "$library_name" --javaPackageName "$java_package"

node scripts/check-spec-overrides.mjs "$output_directory/java/${java_package//.//}"
node scripts/check-android-references.mjs
ktlint --relative 'android/app/src/**/*.kt'
actionlint
echo 'The native checks passed.'
