import { uploadQuerySchema } from '../../domain/chat/index.js';
import { createUpload, sendThumbnail, sendUpload } from './uploads.js';

const UPLOADS_PER_MINUTE = 300;

export const uploadRoutes = [
  {
    method: 'POST',
    url: '/media',
    summary: 'Upload a file or a voice note as the multipart part "file"',
    permission: 'chat.use',
    query: uploadQuerySchema,
    multipart: true,
    status: 201,
    rateLimit: UPLOADS_PER_MINUTE,
    // A slow upload must not hold a database connection.
    transaction: false,
    handler: createUpload,
  },
  {
    method: 'GET',
    url: '/media/:id',
    summary: 'Download a file, or a range of it',
    permission: 'chat.use',
    handler: sendUpload,
  },
  {
    method: 'GET',
    url: '/media/:id/thumbnail',
    summary: "Download a photo's thumbnail",
    permission: 'chat.use',
    handler: sendThumbnail,
  },
];
