import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { codegenConfig } from '../../engine/package.json';
import { captures, projectPath, readText } from './projectFiles';

const KOTLIN = 'engine/android/src/main/java/app/lanterm/engine';

const SPECS = readdirSync(projectPath('engine/specs')).map(file => path.basename(file, '.ts'));
const ANDROID_SPECS = SPECS.filter(spec => !spec.endsWith('IOS'));

let output;

beforeAll(() => {
  output = mkdtempSync(path.join(tmpdir(), 'lanterm-codegen-'));
  const cli = projectPath('node_modules/.bin/react-native');
  execFileSync(cli, ['codegen', '--outputPath', output], { cwd: projectPath('.') });
});

afterAll(() => rmSync(output, { recursive: true }));

function generated(name) {
  const file = readdirSync(output, { recursive: true }).find(each => path.basename(each) === name);
  return readFileSync(path.join(output, file), 'utf8');
}

function moduleName(spec) {
  return captures(readText(`engine/specs/${spec}.ts`), /<Spec>\('(\w+)'\)/g)[0];
}

function iosClass(spec) {
  return codegenConfig.ios.modulesProvider[moduleName(spec)];
}

function iosSource(spec) {
  return readText(`engine/ios/${iosClass(spec)}.mm`);
}

function objectiveCMethods(source) {
  return captures(source, /^- (\([^;{]+?)\s*[;{]/gm).map(method => method.replace(/\s+/g, ' '));
}

/** Each method as its name and then its parameters' types. */
function jvmMethods(source, pattern) {
  return [...source.matchAll(pattern)].map(([, name, parameters]) => [
    name,
    ...captures(parameters, /\b([A-Z]\w*)/g),
  ]);
}

test.each(SPECS)('Objective-C++ has every method that is generated for %s', spec => {
  const header = generated(`${codegenConfig.name}.h`);
  const [protocol] = captures(header, new RegExp(`@protocol ${spec}Spec(.*?)@end`, 'gs'));
  const required = objectiveCMethods(protocol);

  expect(required).not.toEqual([]);
  expect(objectiveCMethods(iosSource(spec))).toEqual(expect.arrayContaining(required));
});

test.each(SPECS)('the iOS class of %s has the name that JavaScript asks for', spec => {
  expect(iosSource(spec)).toContain(`@implementation ${iosClass(spec)}`);
  expect(captures(iosSource(spec), /moduleName {\s*return @"(\w+)"/g)).toEqual([moduleName(spec)]);
});

test.each(SPECS)('the iOS class of %s hands out its own binding', spec => {
  expect(captures(iosSource(spec), /make_shared<(\w+)>/g)).toEqual([`${spec}SpecJSI`]);
});

test.each(SPECS)('Objective-C++ emits exactly the events of %s', spec => {
  const declared = captures(readText(`engine/specs/${spec}.ts`), /readonly on(\w+):/g);

  expect(new Set(captures(iosSource(spec), /emitOn(\w+)/g))).toEqual(new Set(declared));
});

test.each(ANDROID_SPECS)('Kotlin has every method that is generated for %s', spec => {
  const registration = new RegExp(`${spec}Spec.NAME -> (\\w+)`, 'g');
  const [className] = captures(readText(`${KOTLIN}/EnginePackage.kt`), registration);
  const required = jvmMethods(generated(`${spec}Spec.java`), /abstract void (\w+)\((.*?)\)/g);

  const written = jvmMethods(
    readText(`${KOTLIN}/${className}.kt`),
    /override fun (\w+)\((.*?)\)/gs,
  );

  expect(required).not.toEqual([]);
  expect(written).toEqual(expect.arrayContaining(required));
});
