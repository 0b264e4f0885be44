// Compiles the Android and iOS release bundles to Hermes bytecode, and checks
// that autolinking finds every native module. Needs neither platform's SDK.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import linking from '../mobile/react-native.config.js';
import { appDir, expo, resolveFromApp } from './expo.mjs';

const outputDir = '.expo/native';
const hermesMagic = 'c61fbc03c103191f';

const readJson = path => JSON.parse(readFileSync(join(appDir, path), 'utf8'));

function autolinking(command, platform) {
  const args = [
    resolveFromApp('expo/bin/autolinking'),
    command,
    '--json',
    '--platform',
    platform,
  ];
  return JSON.parse(
    execFileSync(process.execPath, args, { cwd: appDir, encoding: 'utf8' }),
  );
}

function hasNativeCode(name, platform) {
  const folder = resolveFromApp
    .paths(name)
    .map(modules => join(modules, name))
    .find(existsSync);
  const folders =
    platform === 'android'
      ? [join(folder, 'android')]
      : [folder, join(folder, 'ios')];
  return folders
    .filter(existsSync)
    .flatMap(path => readdirSync(path))
    .some(file =>
      (platform === 'android' ? /^build\.gradle/ : /\.podspec$/).test(file),
    );
}

function checkLinking(platform) {
  const linked = new Set([
    ...Object.keys(autolinking('react-native-config', platform).dependencies),
    ...autolinking(
      'resolve',
      platform === 'ios' ? 'apple' : platform,
    ).modules.map(module => module.packageName),
  ]);
  const native = Object.keys(readJson('package.json').dependencies).filter(
    name => name !== 'react-native' && hasNativeCode(name, platform),
  );
  for (const name of native) {
    const wanted = linking.dependencies[name]?.platforms[platform] !== null;
    assert.equal(
      linked.has(name),
      wanted,
      `${name} should be ${wanted ? 'linked' : 'unlinked'} on ${platform}`,
    );
  }
  console.log(`${platform}: ${linked.size} native modules linked`);
}

function checkBundle(platform) {
  const { bundle } = readJson(`${outputDir}/metadata.json`).fileMetadata[
    platform
  ];
  const bytes = readFileSync(join(appDir, outputDir, bundle));
  assert.equal(
    bytes.toString('hex', 0, 8),
    hermesMagic,
    `${bundle} is not Hermes bytecode`,
  );
  assert.ok(!bytes.includes('STORYBOOK_STORY_ID'), `${bundle} holds Storybook`);
  console.log(`${platform}: mobile/${outputDir}/${bundle} is Hermes bytecode`);
}

const platforms = ['android', 'ios'];

platforms.forEach(checkLinking);
expo(
  [
    'export',
    '--platform',
    'android',
    '--platform',
    'ios',
    '--output-dir',
    outputDir,
  ],
  {
    // A reserved name that reaches no server, for when the bundles are only a check.
    EXPO_PUBLIC_SERVER_URL:
      process.env.EXPO_PUBLIC_SERVER_URL ?? 'https://outlet-link.invalid',
  },
);
platforms.forEach(checkBundle);
