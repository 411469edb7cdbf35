#!/usr/bin/env bash
# Runs the JUnit tests of the Android HTTP client on the JVM, without the Android SDK.
set -euo pipefail
cd "$(dirname "$0")/.."

classpath=$(bash scripts/compile-android-client.sh build/android-test)

test_classes=()
for test_file in android/app/src/test/java/com/hooktile/app/http/*Test.java; do
  test_classes+=("com.hooktile.app.http.$(basename "$test_file" .java)")
done
java -classpath "$classpath" org.junit.runner.JUnitCore "${test_classes[@]}"
