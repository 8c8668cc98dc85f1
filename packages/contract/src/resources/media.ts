import { LIMITS } from '@windoor/domain';
import { z } from 'zod';
import { id } from '../fields';
import { defineRoutes, MEMBERS } from '../route';

export const mediaRoutes = defineRoutes({
  uploadMedia: {
    method: 'POST',
    path: '/media',
    summary: 'Store a JPEG, PNG or WebP photo, re-encoded without its metadata',
    access: MEMBERS,
    upload: { maxBytes: LIMITS.photoBytes },
    answer: { data: z.object({ key: id }) },
  },
  getMedia: {
    method: 'GET',
    path: '/media/:key',
    summary: "Read one of the organisation's photos",
    access: MEMBERS,
    params: z.object({ key: id }),
    answer: { file: 'image/jpeg' },
  },
});
