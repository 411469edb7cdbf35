name: Set up the Android build
description: Installs Node, the JDK, the Android SDK and the npm packages.

runs:
  using: composite
  steps:
    - uses: actions/setup-node@v4
      with:
        node-version: 22
        cache: npm
    - uses: actions/setup-java@v4
      with:
        distribution: temurin
        java-version: 17
        cache: gradle
    - uses: android-actions/setup-android@v3
    - run: npm ci
      shell: bash
