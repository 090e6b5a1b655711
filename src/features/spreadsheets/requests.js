import { callApi, pullChanges } from '../../store';

/** @typedef {{file: {name: string, formPart: object}} | {text: string}} ImportSource */

function uploadSpreadsheet(url, source, options, headers) {
  const data = new FormData();
  data.append('options', JSON.stringify(options));
  if (source.file) {
    data.append('file', source.file.formPart);
  } else {
    data.append('text', source.text);
  }
  return callApi({ method: 'post', url, data, headers });
}

/** Sends pending writes first, so that the preview can match them. */
export const previewImport = (source, options) => async (dispatch) => {
  await dispatch(pullChanges());
  return dispatch(uploadSpreadsheet('/v1/imports/previews', source, options));
};

export const confirmImport = (source, options, idempotencyKey) => async (dispatch) => {
  const headers = { 'Idempotency-Key': idempotencyKey };
  await dispatch(uploadSpreadsheet('/v1/imports', source, options, headers));
  await dispatch(pullChanges());
};

function hasDecimalComma() {
  return new Intl.NumberFormat().format(1.5).includes(',');
}

/** Sends pending writes first, so that the file includes them. */
export const shareExport =
  ({ collection, season, player }) =>
  async (dispatch, _getState, { services }) => {
    await dispatch(pullChanges());
    const data = { collection, season, playerId: player?.id, hasDecimalComma: hasDecimalComma() };
    const { base64 } = await dispatch(callApi({ method: 'post', url: '/v1/exports', data }));
    const owner = (player?.name ?? 'Family').replace(/[\\/:*?"<>|#%.\s]+/g, ' ');
    const fileName = `${owner} ${season} ${collection}.csv`.trim().replace(/ +/g, '-');
    await services.share.shareFile({ fileName, mimeType: 'text/csv', base64 });
  };
