export class SearchError extends Error {
  name = 'SearchError';
}

/** A client of a SearXNG instance whose `search.formats` setting includes `json`. */
export function createSearchClient({ baseUrl }) {
  async function fetchResults(query, signal) {
    const url = new URL('search', baseUrl.replace(/\/?$/, '/'));
    url.search = new URLSearchParams({ q: query, format: 'json' });
    const response = await fetch(url, { signal });
    if (!response.ok) {
      throw new Error(`status ${response.status}`);
    }
    const body = await response.json();
    // SearXNG answers 200 with no results when its engines fail.
    if (body.results.length === 0 && body.unresponsive_engines?.length > 0) {
      throw new Error(`${body.unresponsive_engines.length} unresponsive engines`);
    }
    return body.results;
  }

  /** Resolves to `[{ url, title, content }]`, or rejects with a `SearchError`. */
  async function findPages({ query, signal }) {
    const results = await fetchResults(query, signal).catch((error) => {
      throw new SearchError(`The search request failed: ${error.message}`);
    });
    return results.map(({ url, title, content }) => ({
      url: url ?? '',
      title: title ?? '',
      content: content ?? '',
    }));
  }

  return { findPages };
}
