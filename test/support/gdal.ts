import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import which from 'which';

export const IS_GDAL_INSTALLED = which.sync('ogr2ogr', { nothrow: true }) !== null;

/** Returns the standard output. GDAL reports a malformed file as a warning, so a warning throws. */
export async function runGdal(program: 'ogr2ogr' | 'ogrinfo', args: string[]): Promise<string> {
  const { stdout, stderr } = await promisify(execFile)(program, args, {
    maxBuffer: Infinity,
    env: { ...process.env, OGR_XLSX_HEADERS: 'FORCE' },
  });
  if (stderr) throw new Error(`${program} reported: ${stderr}`);
  return stdout;
}

/** Reads one layer or sheet as GeoJSON features. */
export async function readFeatures(datasetPath: string, layerName: string) {
  const geoJson = await runGdal('ogr2ogr', [
    '-f',
    'GeoJSON',
    '/vsistdout/',
    datasetPath,
    layerName,
  ]);
  return JSON.parse(geoJson).features;
}
