import path from 'node:path';
import { parseArgs } from 'node:util';

import { SCHEMES, SIZES } from './sizes';

const SIZE_NAMES = Object.keys(SIZES);

export const USAGE = `Usage: npm run capture:screenshots -- <output_directory> [options]
  --scene <pattern>  a regular expression for "<group>-<scene>", such as now-playing-idle
  --size <names>     any of ${SIZE_NAMES.join(',')}
  --scheme <names>   any of ${SCHEMES.join(',')}`;

export interface CaptureOptions {
  outputDirectory: string;
  scenePattern: RegExp;
  sizeNames: string[];
  schemes: string[];
}

function parseNames(optionName: string, text: string | undefined, knownNames: string[]): string[] {
  const names = text?.split(',') ?? knownNames;
  const unknownName = names.find((name) => !knownNames.includes(name));
  if (unknownName !== undefined) throw new Error(`--${optionName} "${unknownName}" is unknown.`);
  return names;
}

export function parseOptions(args: string[]): CaptureOptions {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: { scene: { type: 'string' }, size: { type: 'string' }, scheme: { type: 'string' } },
  });
  if (positionals.length !== 1) throw new Error('Expected one output_directory.');
  return {
    outputDirectory: path.resolve(positionals[0]),
    scenePattern: new RegExp(values.scene ?? ''),
    sizeNames: parseNames('size', values.size, SIZE_NAMES),
    schemes: parseNames('scheme', values.scheme, SCHEMES),
  };
}
