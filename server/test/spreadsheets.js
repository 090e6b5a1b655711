import { expect } from 'vitest';
import { buildPlayer } from './builders.js';

/** A signed-in owner with a player, and the spreadsheet requests on their behalf. */
export async function createImporter(server, playerFields) {
  const owner = await server.signIn();
  const player = await owner.create('/v1/players', buildPlayer(playerFields));

  /** `source` is a file's bytes, or pasted text. */
  function upload(path, source, options, client = owner) {
    const request = client
      .post(path)
      .field('options', JSON.stringify({ playerId: player.id, ...options }));
    return Buffer.isBuffer(source)
      ? request.attach('file', source, 'season.csv')
      : request.field('text', source);
  }

  const requestPreview = (...parameters) => upload('/v1/imports/previews', ...parameters);
  const requestImport = (...parameters) => upload('/v1/imports', ...parameters);

  async function getPreview(source, options) {
    const response = await requestPreview(source, options);
    expect(response.status, response.text).toBe(200);
    return response.body;
  }

  async function importRows(source, options) {
    const { previewHash } = await getPreview(source, options);
    const response = await requestImport(source, { ...options, previewHash });
    expect(response.status, response.text).toBe(201);
    return response.body;
  }

  async function exportCsv(request) {
    const response = await owner.post('/v1/exports', request);
    expect(response.status, response.text).toBe(200);
    return Buffer.from(response.body.base64, 'base64');
  }

  const list = async (collection) => (await owner.get(`/v1/${collection}`)).body;

  return { owner, player, requestPreview, requestImport, getPreview, importRows, exportCsv, list };
}
