import { describe, expect, it, onTestFinished } from 'vitest';
import { startJsonServer } from '../../dev/jsonServer.js';
import { createSearchClient, SearchError } from './searchClient.js';

async function startClient(handler) {
  const { baseUrl, close } = await startJsonServer(handler);
  onTestFinished(close);
  return createSearchClient({ baseUrl: `${baseUrl}/searxng` });
}

describe('createSearchClient', () => {
  it('sends the query as one parameter under the base path', async () => {
    let received;
    const search = await startClient((request, response) => {
      received = request;
      response.json({ results: [] });
    });

    await search.findPages({ query: 'Boys & Girls #1' });

    expect(received.path).toBe('/searxng/search');
    expect({ ...received.query }).toEqual({ q: 'Boys & Girls #1', format: 'json' });
  });

  it('replaces missing result fields with empty strings', async () => {
    const search = await startClient((_request, response) =>
      response.json({ results: [{ title: 'Open', content: null }] }),
    );

    const pages = await search.findPages({ query: 'open' });

    expect(pages).toEqual([{ url: '', title: 'Open', content: '' }]);
  });

  it('rejects when the JSON format is disabled', async () => {
    const search = await startClient((_request, response) => response.sendStatus(403));

    await expect(search.findPages({ query: 'open' })).rejects.toThrow(SearchError);
  });

  it('rejects an empty result that unresponsive engines caused', async () => {
    const search = await startClient((_request, response) =>
      response.json({ results: [], unresponsive_engines: [['bing', 'timeout']] }),
    );

    await expect(search.findPages({ query: 'open' })).rejects.toThrow(SearchError);
  });
});
