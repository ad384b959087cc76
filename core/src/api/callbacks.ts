import { emptyReply, idParams, textField } from './fields';
import { route } from './route';

const callback = {
  path: '/gateway/callback/:id/:secret',
  summary: 'Where a gateway says that a transfer has changed. The body is ignored, and the answer is 204',
  roles: 'public',
  params: idParams.extend({ secret: textField('a secret', { max: 64 }) }),
  reply: emptyReply,
} as const;

/** GSMA's interface uses PUT, and some providers use POST. */
export const callbackRoutes = {
  put: route({ ...callback, method: 'PUT' }),
  post: route({ ...callback, method: 'POST' }),
};
