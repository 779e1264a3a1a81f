import {join} from 'node:path';
import {build} from 'vite';

export const VITE_CONFIG_FILE = join(import.meta.dirname, '../../../dev/vite.config.mts');

export default async function buildPreview(): Promise<void> {
  await build({configFile: VITE_CONFIG_FILE, logLevel: 'error'});
}
