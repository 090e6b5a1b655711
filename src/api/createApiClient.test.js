import { AxiosError } from 'axios';
import { createApiClient } from './createApiClient';

function createClient({ status = 200, contentType = 'application/json', data = {} } = {}) {
  const onReachabilityChange = jest.fn();
  const onUnauthorized = jest.fn();
  const client = createApiClient({
    baseUrl: 'https://api.test',
    getToken: () => 'token',
    onReachabilityChange,
    onUnauthorized,
  });
  client.defaults.adapter = async (config) => {
    const response = { status, data, config, headers: { 'content-type': contentType } };
    if (status >= 400) {
      throw new AxiosError('Request failed', 'ERR_BAD_RESPONSE', config, {}, response);
    }
    return response;
  };
  return { client, onReachabilityChange, onUnauthorized };
}

it('sends the token and times out after 15 seconds', async () => {
  const { config } = await createClient().client.get('/v1/sync');

  expect(config).toMatchObject({ timeout: 15_000, headers: { Authorization: 'Bearer token' } });
});

it('rejects with the status and code of a problem document', async () => {
  const contentType = 'application/problem+json; charset=utf-8';
  const { client } = createClient({ status: 403, contentType, data: { code: 'forbidden' } });

  await expect(client.get('/v1/expenses')).rejects.toMatchObject({
    status: 403,
    code: 'forbidden',
  });
});

it.each([200, 401, 403, 502])('treats an HTML page with status %i as offline', async (status) => {
  const { client, onReachabilityChange, onUnauthorized } = createClient({
    status,
    contentType: 'text/html',
  });

  await expect(client.post('/v1/expenses')).rejects.toMatchObject({
    code: 'unreachable',
    status: null,
  });

  expect(onReachabilityChange).toHaveBeenCalledWith(false);
  expect(onUnauthorized).not.toHaveBeenCalled();
});
