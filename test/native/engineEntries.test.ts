import { captures, readText } from './projectFiles';

const kotlin = readText('engine/android/src/main/java/app/lanterm/engine/Engine.kt');
const [library] = captures(readText('engine/Cargo.toml'), /\[lib\][^[]*?^name = "(\w+)"/gm);

test('the crate exports the JNI symbol that Kotlin declares', () => {
  const [packageName] = captures(kotlin, /^package (.+)/gm);
  const [objectName] = captures(kotlin, /^object (\w+)/gm);
  const [functionName] = captures(kotlin, /@JvmStatic\s+external fun (\w+)/g);
  const symbol = ['Java', ...packageName.split('.'), objectName, functionName].join('_');

  expect(captures(readText('engine/src/phone/java.rs'), /extern "system" fn (\w+)/g)).toEqual([
    symbol,
  ]);
});

test('the crate exports the C symbol that Objective-C++ declares', () => {
  const [symbol] = captures(readText('engine/ios/LNTEngineModule.mm'), /extern "C" void (\w+)/g);

  expect(captures(readText('engine/src/phone/c.rs'), /pub unsafe extern "C" fn (\w+)/g)).toEqual([
    symbol,
  ]);
});

test("Kotlin loads the crate's library", () => {
  expect(kotlin).toContain(`System.loadLibrary("${library}")`);
});

test("the pod builds and links the crate's library", () => {
  expect(readText('engine/ios/build-crate')).toContain(`/phone/lib${library}.a`);
  expect(readText('engine/LantermEngine.podspec')).toContain(`s.libraries = '${library}'`);
});

test.each(['engine/android/build.gradle', 'engine/ios/build-crate'])(
  '%s names a profile that the crate has',
  file => {
    const [profile] = captures(readText(file), /--profile\W+(\w+)/g);

    expect(readText('engine/Cargo.toml')).toContain(`[profile.${profile}]`);
  },
);
