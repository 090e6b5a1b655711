const toText = (value) => (typeof value === 'string' ? value : String(JSON.stringify(value)));
const encodeValue = (value) => encodeURIComponent(toText(value).toWellFormed());
const listDefinedEntries = (values) =>
  Object.entries(values).filter(([, value]) => value !== undefined);

function buildFormData(body) {
  const formData = new FormData();
  for (const [name, value] of listDefinedEntries(body)) {
    formData.append(name, name === 'file' ? new Blob([toText(value)]) : toText(value));
  }
  return formData;
}

function buildContent({ method, contentType, rawBody, input: { body } }) {
  if (['get', 'head'].includes(method) || (rawBody ?? body) === undefined) {
    return {};
  }
  if (rawBody === undefined && contentType === 'multipart/form-data') {
    return { body: buildFormData(body) };
  }
  return { body: rawBody ?? JSON.stringify(body), headers: { 'Content-Type': contentType } };
}

// A lone percent sign is kept as it is, so that the server receives invalid escapes too.
const encodeUrlValue = (value) => (String(value).startsWith('%') ? value : encodeValue(value));

export async function sendRequest(baseUrl, token, request) {
  const { path, query, headers } = request.input;
  const pathname = request.pathTemplate.replace(/{(\w+)}/g, (_match, name) =>
    encodeUrlValue(path[name]),
  );
  const search = listDefinedEntries(query)
    .map(([name, value]) => `${name}=${encodeUrlValue(value)}`)
    .join('&');
  const content = buildContent(request);
  const response = await fetch(`${baseUrl}${pathname}?${search}`, {
    method: request.method.toUpperCase(),
    body: content.body,
    headers: [
      ['Authorization', `Bearer ${token}`],
      ...listDefinedEntries(headers).map(([name, value]) => [name, encodeValue(value)]),
      ...Object.entries(content.headers ?? {}),
    ],
  });
  await response.arrayBuffer();
  return response.status;
}
