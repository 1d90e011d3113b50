import { readdirSync, readFileSync } from 'node:fs';
import { posix } from 'node:path';
import { expect, test } from 'vitest';

const ROOT = new URL('../../../', import.meta.url);
// Imports of types count, and so do those that load later.
const IMPORT = /(?:^(?:import|export) [^;'=(]*from |\bimport\()'([^']+)'/gm;

const files = new Set(
  ['core/src/', 'server/src/', 'app/src/']
    .flatMap((folder) =>
      readdirSync(new URL(folder, ROOT), { recursive: true, encoding: 'utf8' }).map(
        (name) => folder + name.replaceAll('\\', '/'),
      ),
    )
    .filter((path) => /\.tsx?$/.test(path) && !/\/(tests|testing)\//.test(path)),
);

function importsOf(file: string) {
  return [...readFileSync(new URL(file, ROOT), 'utf8').matchAll(IMPORT)].flatMap(([, name = '']) => {
    const stem = name.startsWith('.')
      ? posix.join(posix.dirname(file), name)
      : name.replace('@flipwright/core/', 'core/src/').replace(/^@\//, 'app/src/');
    return (
      ['.ts', '.tsx', '/index.ts', '/index.tsx'].map((ending) => stem + ending).find((path) => files.has(path)) ?? []
    );
  });
}

const links = [...files].flatMap((file) => importsOf(file).map((imported) => [file, imported] as const));

/** The first cycle among the parts that `partOf` puts files in, as the way around it. */
function findCycle(partOf: (file: string) => string, among = links) {
  const uses = new Map<string, Set<string>>();
  for (const [file, imported] of among)
    uses.set(partOf(file), (uses.get(partOf(file)) ?? new Set()).add(partOf(imported)));
  const cleared = new Set<string>();
  function walk(part: string, way: string[]): string[] | undefined {
    if (way.includes(part)) return [...way.slice(way.indexOf(part)), part];
    if (cleared.has(part)) return undefined;
    for (const next of uses.get(part) ?? []) {
      const cycle = next !== part && walk(next, [...way, part]);
      if (cycle) return cycle;
    }
    return void cleared.add(part);
  }
  return [...uses.keys()].map((part) => walk(part, [])).find(Boolean);
}

test('no file imports itself by way of others', () => {
  expect(links.length).toBeGreaterThan(files.size);
  expect(findCycle((file) => file)).toBeUndefined();
  expect(
    findCycle(String, [
      ['a', 'b'],
      ['b', 'a'],
    ]),
  ).toEqual(['a', 'b', 'a']);
});

test('no two features depend on each other', () => {
  const featureOf = (file: string) =>
    /^((?:core\/src(?!\/api)|server\/src|app\/src\/features)\/[^/]+)\//.exec(file)?.[1] ?? file;
  expect(findCycle(featureOf)).toBeUndefined();
});
