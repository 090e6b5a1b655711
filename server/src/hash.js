import { createHmac } from 'node:crypto';

export function computeKeyedHash(secret, value) {
  return createHmac('sha256', secret).update(value).digest('base64url');
}
