import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

/**
 * Returns the export named `exportName` of each TypeScript file in `directory`. It is synchronous
 * because Playwright collects tests synchronously.
 */
export function loadModules<Value>(
  directory: string,
  exportName: string,
): { moduleName: string; value: Value }[] {
  const loadModule = createRequire(__filename);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.ts'))
    .map((fileName) => {
      const filePath = path.resolve(directory, fileName);
      const value: Value | undefined = loadModule(filePath)[exportName];
      if (!value) throw new Error(`${filePath} must export ${exportName}`);
      return { moduleName: path.basename(fileName, '.ts'), value };
    });
}
