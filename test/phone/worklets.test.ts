import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { transformSync } from '@babel/core';

const SOURCE_DIRECTORY = path.join(__dirname, '../../src');
const WORKLET_SOURCE = /'worklet'|from 'react-native-(reanimated|gesture-handler|worklets)'/;

/** Makes babel-preset-expo compile as Metro does for a phone, with React Compiler. */
const METRO_CALLER = {
  name: 'metro',
  bundler: 'metro',
  platform: 'ios',
  engine: 'hermes',
  isDev: true,
  supportsReactCompiler: true,
  supportsStaticESM: true,
};

function readSource(fileName) {
  return readFileSync(path.join(SOURCE_DIRECTORY, fileName), 'utf8');
}

/** Returns the callbacks that React Compiler hoisted (`_temp`, `_temp2`) and a worklet captures. */
function findHoistedCallbacks(fileName, source) {
  const filename = path.join(SOURCE_DIRECTORY, fileName);
  const { code } = transformSync(source, { filename, caller: METRO_CALLER });
  const closures = code.match(/\.__closure\s*=\s*\{[^}]*\}/g) ?? [];
  return [...new Set(closures.join().match(/\b_temp\d*\b/g))];
}

const workletFileNames = readdirSync(SOURCE_DIRECTORY, { recursive: true })
  .filter((fileName) => /(?<!\.test)\.tsx?$/.test(fileName))
  .filter((fileName) => WORKLET_SOURCE.test(readSource(fileName)));

it.each(workletFileNames)('no worklet in %s captures a hoisted callback', (fileName) => {
  expect(findHoistedCallbacks(fileName, readSource(fileName))).toEqual([]);
});

it('detects an inline callback in a hook’s worklet', () => {
  const source = `
    import { useDerivedValue } from 'react-native-reanimated';
    export function usePointerIds(touches) {
      return useDerivedValue(() => touches.get().map(({ id }) => id));
    }`;
  // The worklets plugin reads the file for its source map, so the name must exist.
  expect(findHoistedCallbacks('App.tsx', source)).toEqual(['_temp']);
});
