import type {Readable} from 'node:stream';
import {S3} from '@aws-sdk/client-s3';
import {Upload} from '@aws-sdk/lib-storage';
import type {ClipStorage} from './clipStorage.ts';

const CONNECTION_TIMEOUT_MS = 10_000;

export interface S3Settings {
  endpoint: string;
  region: string;
  bucket: string;
  accessKeyId: string;
  secretAccessKey: string;
}

export function createS3Client({endpoint, region, accessKeyId, secretAccessKey}: S3Settings): S3 {
  return new S3({
    endpoint,
    region,
    credentials: {accessKeyId, secretAccessKey},
    // Many S3-compatible stores have neither bucket subdomains nor the SDK's default checksums.
    forcePathStyle: true,
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    // A paused player holds a connection, so the default pool of 50 would block other requests.
    requestHandler: {
      connectionTimeout: CONNECTION_TIMEOUT_MS,
      httpAgent: {maxSockets: Infinity},
      httpsAgent: {maxSockets: Infinity},
    },
  });
}

export function createS3Storage(settings: S3Settings): ClipStorage {
  const client = createS3Client(settings);
  const Bucket = settings.bucket;
  return {
    async write(Key, Body) {
      // Each queued part holds 5 MB of memory.
      await new Upload({client, params: {Bucket, Key, Body}, queueSize: 1}).done();
      const {ContentLength = 0} = await client.headObject({Bucket, Key});
      return ContentLength;
    },
    async read(Key, {start, end}) {
      const {Body} = await client.getObject({Bucket, Key, Range: `bytes=${start}-${end}`});
      return Body as Readable;
    },
    async delete(Key) {
      // A crash during `write` leaves a multipart upload, which deleteObject does not remove.
      const {Uploads = []} = await client.listMultipartUploads({Bucket, Prefix: Key});
      for (const {UploadId} of Uploads.filter(upload => upload.Key === Key)) {
        await client.abortMultipartUpload({Bucket, Key, UploadId});
      }
      await client.deleteObject({Bucket, Key});
    },
  };
}
