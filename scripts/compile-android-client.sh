#!/usr/bin/env bash
# Compiles the Android HTTP client and its tests for the JVM, plus any Java files given as further
# arguments, and prints the classpath.
# Usage: compile-android-client.sh OUTPUT_DIRECTORY [JAVA_FILE...]
set -euo pipefail

output_directory=$1
shift
# The default is where Debian's libokhttp-java, libbcprov-java and junit4 install their files.
jar_directory=${JAR_DIRECTORY:-/usr/share/java}

classpath=$output_directory
for library in okhttp okhttp-tls okio jsr305 bcprov junit4 hamcrest; do
  if [[ ! -f $jar_directory/$library.jar ]]; then
    echo "$jar_directory/$library.jar is missing. Install libokhttp-java, libbcprov-java and junit4." >&2
    exit 1
  fi
  classpath+=:$jar_directory/$library.jar
done

rm -rf "$output_directory"
mkdir -p "$output_directory"
javac -encoding UTF-8 -Xlint:all,-path -Werror -classpath "$classpath" -d "$output_directory" \
  android/app/src/{main,test}/java/com/hooktile/app/http/*.java "$@"
echo "$classpath"
