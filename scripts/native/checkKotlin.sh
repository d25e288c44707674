#!/usr/bin/env bash
# Lints every Kotlin file, then compiles and tests com.paydial.core, which imports no Android class.
# Needs kotlinc, ktlint and java on PATH, and Debian's junit4 and libandroid-json-org-java.
# Set KOTLIN_TEST_CLASSPATH to take JUnit 4, Hamcrest and org.json from other jars.
set -euo pipefail
cd "$(dirname "$0")/../.."

jar_directory=/usr/share/java
debian_classpath="$jar_directory/junit4.jar:$jar_directory/hamcrest.jar:$jar_directory/json-android.jar"
classpath="${KOTLIN_TEST_CLASSPATH:-$debian_classpath}"
core_directory=android/app/src/main/java/com/paydial/core
test_directory=android/app/src/test/java
# The language version of the Gradle build, such as 2.1.
language_version=$(sed -nE 's/.*kotlinVersion = "([0-9]+\.[0-9]+).*/\1/p' android/build.gradle)

output_directory=$(mktemp -d)
trap 'rm -rf "$output_directory"' EXIT

ktlint --relative 'android/app/src/**/*.kt'

kotlinc "$core_directory" "$test_directory" -classpath "$classpath" -Werror \
  -language-version "$language_version" -api-version "$language_version" \
  -include-runtime -d "$output_directory/tests.jar"

test_classes=()
while read -r test_file; do
  class_path="${test_file%.kt}"
  test_classes+=("${class_path//\//.}")
done < <(cd "$test_directory" && find com -name '*Test.kt' | sort)

java -classpath "$output_directory/tests.jar:test/fixtures/native:$classpath" \
  org.junit.runner.JUnitCore "${test_classes[@]}"
