#!/usr/bin/env bash
# Builds the release bundle of each platform, compiles it to Hermes bytecode and prints its size.
# Fails if a bundle contains a file from dev/, test/ or bench/, or a unit test.
set -euo pipefail
cd "$(dirname "$0")/.."

case $(uname) in
  Darwin) hermesc=node_modules/hermes-compiler/hermesc/osx-bin/hermesc ;;
  *) hermesc=node_modules/hermes-compiler/hermesc/linux64-bin/hermesc ;;
esac

for platform in android ios; do
  output_directory=build/bundles/$platform
  bundle_path=$output_directory/index.bundle
  rm -rf "$output_directory"
  mkdir -p "$output_directory"

  # The flags of both commands are those of Gradle's release build.
  npx react-native bundle --platform "$platform" --dev false --minify false --entry-file index.js \
    --bundle-output "$bundle_path" --sourcemap-output "$bundle_path.map" \
    --assets-dest "$output_directory"
  "$hermesc" -w -emit-binary -O -output-source-map -out "$bundle_path.hbc" "$bundle_path"

  source_paths=$(node -p "JSON.parse(fs.readFileSync('$bundle_path.map'))
    .sources.map((source) => path.relative('.', source)).join('\n')")
  if ! grep -qx 'src/main.tsx' <<<"$source_paths"; then
    echo "The source map of the $platform bundle does not list src/main.tsx." >&2
    exit 1
  fi
  if grep -E '^(dev|test|bench)/|^src/.*\.test\.' <<<"$source_paths"; then
    echo "The $platform bundle contains the development files listed above." >&2
    exit 1
  fi
  echo "$platform: $(($(wc -c <"$bundle_path.hbc"))) bytes of Hermes bytecode"
done
