// Compares each Kotlin TurboModule with the Java class that codegen generates from its spec.
// Usage: node check-spec-overrides.mjs GENERATED_SPEC_DIRECTORY
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const SOURCE_DIRECTORY = 'android/app/src/main/java';
const ABSTRACT_METHOD_PATTERN = /public abstract (?!class)(.+) (\w+)\((.*)\);/g;
const KOTLIN_TYPE_BY_JAVA_TYPE = { boolean: 'Boolean', double: 'Double' };

function convertType(javaType) {
  const name = javaType.replace('@Nullable ', '');
  return (KOTLIN_TYPE_BY_JAVA_TYPE[name] ?? name) + (name === javaType ? '' : '?');
}

function convertParameter(javaParameter) {
  const [, type, name] = /(.+) (\w+)/.exec(javaParameter);
  return `${name}: ${convertType(type)}`;
}

function formatOverride([, returnType, name, parameters]) {
  const parameterList = parameters.split(', ').filter(Boolean).map(convertParameter).join(', ');
  const returnSuffix = returnType === 'void' ? '' : `: ${convertType(returnType)}`;
  return `override fun ${name}(${parameterList})${returnSuffix} {`;
}

function findErrors(specPath, kotlinSources) {
  const className = path.basename(specPath, '.java');
  const spec = readFileSync(specPath, 'utf8');
  const source = kotlinSources.find((text) => text.includes(` ${className}(`));
  if (source === undefined) {
    return [`No Kotlin class extends ${className}`];
  }

  const expectedLines = [
    `import ${/^package (.+);/m.exec(spec)[1]}.${className}`,
    ...[...spec.matchAll(ABSTRACT_METHOD_PATTERN)].map(formatOverride),
  ];
  const missingLines = expectedLines.filter((line) => !source.includes(line));
  const unknownCalls = (source.match(/emit[A-Z]\w+\(/g) ?? []).filter(
    (call) => !spec.includes(call),
  );
  return [
    ...missingLines.map((line) => `The subclass of ${className} lacks "${line}"`),
    ...unknownCalls.map((call) => `${className} has no method ${call})`),
  ];
}

const specDirectory = process.argv[2];
const kotlinSources = readdirSync(SOURCE_DIRECTORY, { recursive: true })
  .filter((fileName) => fileName.endsWith('.kt'))
  .map((fileName) => readFileSync(path.join(SOURCE_DIRECTORY, fileName), 'utf8'));
const errors = readdirSync(specDirectory).flatMap((fileName) =>
  findErrors(path.join(specDirectory, fileName), kotlinSources),
);

errors.forEach((error) => console.error(error));
process.exitCode = errors.length === 0 ? 0 : 1;
