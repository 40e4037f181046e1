import { mkdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { FLASK_ARGUMENTS } from '../flask-arguments';
import { runCommand } from './run-command';

const OPENAPI_PATH = 'server/openapi.json';
const SCHEMA_PATH = 'src/api/catalog/schema.d.ts';

/** Generates the API files into `outputDirectory`, and reports each committed file that differs. */
export function findStaleApiFiles(outputDirectory: string): string[] {
  const getOutputPath = (file: string): string => path.resolve(outputDirectory, path.basename(file));
  mkdirSync(outputDirectory, { recursive: true });
  runCommand('poetry', [...FLASK_ARGUMENTS, 'write-openapi', '--output', getOutputPath(OPENAPI_PATH)]);
  runCommand('openapi-typescript', [getOutputPath(OPENAPI_PATH), '--output', getOutputPath(SCHEMA_PATH)]);
  return [OPENAPI_PATH, SCHEMA_PATH]
    .filter((file) => readFileSync(file, 'utf8') !== readFileSync(getOutputPath(file), 'utf8'))
    .map((file) => `${file} is stale; run "npm run generate:api"`);
}
