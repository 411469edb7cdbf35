name: Android release

on:
  push:
    tags: ['v*']

concurrency:
  group: release-${{ github.ref }}

permissions:
  contents: write

jobs:
  release:
    name: Build and publish
    runs-on: ubuntu-latest
    timeout-minutes: 90
    steps:
      - uses: actions/checkout@v4
        with:
          persist-credentials: false
      - uses: ./.github/actions/set-up-android

      - name: Check that the tag matches package.json
        run: |
          expected_tag="v$(node -p "require('./package.json').version")"
          if [[ $GITHUB_REF_NAME != "$expected_tag" ]]; then
            echo "::error::The tag is $GITHUB_REF_NAME, but package.json expects $expected_tag."
            exit 1
          fi

      - name: Build the signed APK and AAB
        working-directory: android
        env:
          HOOKTILE_KEYSTORE_PATH: ${{ runner.temp }}/release.keystore
          HOOKTILE_KEYSTORE_BASE64: ${{ secrets.HOOKTILE_KEYSTORE_BASE64 }}
          HOOKTILE_KEYSTORE_PASSWORD: ${{ secrets.HOOKTILE_KEYSTORE_PASSWORD }}
          HOOKTILE_KEY_ALIAS: ${{ secrets.HOOKTILE_KEY_ALIAS }}
          HOOKTILE_KEY_PASSWORD: ${{ secrets.HOOKTILE_KEY_PASSWORD }}
        run: |
          : "${HOOKTILE_KEYSTORE_BASE64:?The secret is not set}"
          : "${HOOKTILE_KEYSTORE_PASSWORD:?The secret is not set}"
          : "${HOOKTILE_KEY_ALIAS:?The secret is not set}"
          : "${HOOKTILE_KEY_PASSWORD:?The secret is not set}"
          trap 'rm -f "$HOOKTILE_KEYSTORE_PATH"' EXIT
          base64 --decode <<<"$HOOKTILE_KEYSTORE_BASE64" >"$HOOKTILE_KEYSTORE_PATH"
          ./gradlew :app:assembleRelease :app:bundleRelease

      - name: Compute checksums
        run: |
          mkdir -p build/release
          cp android/app/build/outputs/apk/release/app-release.apk "build/release/hooktile-$GITHUB_REF_NAME.apk"
          cp android/app/build/outputs/bundle/release/app-release.aab "build/release/hooktile-$GITHUB_REF_NAME.aab"
          cd build/release
          sha256sum hooktile-* >SHA256SUMS.txt

      - name: Publish the release
        env:
          GH_TOKEN: ${{ github.token }}
        run: gh release create "$GITHUB_REF_NAME" build/release/* --verify-tag --generate-notes
