import {cleanEnv, str, url} from 'envalid';
import type {ClipStorage} from './clipStorage.ts';
import {createDiskStorage} from './diskStorage.ts';
import {createS3Storage} from './s3Storage.ts';

const DISK_VARIABLES = {
  CLIP_DIRECTORY: str({desc: 'Directory of the clip files. Set S3_BUCKET to use S3 instead'}),
};

const S3_VARIABLES = {
  S3_BUCKET: str({desc: 'Name of an existing private bucket'}),
  S3_ENDPOINT: url({desc: 'URL of the S3-compatible store'}),
  S3_REGION: str({default: 'us-east-1'}),
  S3_ACCESS_KEY_ID: str(),
  S3_SECRET_ACCESS_KEY: str(),
};

/** Exits the process, naming each variable that is missing or invalid. */
export function createConfiguredStorage(environment: NodeJS.ProcessEnv): ClipStorage {
  if (!environment.S3_BUCKET) {
    return createDiskStorage(cleanEnv(environment, DISK_VARIABLES).CLIP_DIRECTORY);
  }
  const config = cleanEnv(environment, S3_VARIABLES);
  return createS3Storage({
    endpoint: config.S3_ENDPOINT,
    region: config.S3_REGION,
    bucket: config.S3_BUCKET,
    accessKeyId: config.S3_ACCESS_KEY_ID,
    secretAccessKey: config.S3_SECRET_ACCESS_KEY,
  });
}
