import { MULTIPART_BODIES, PATH_VALUES, RAW_BODIES, valuesFor } from './values';

/** Every field of a JSON schema, with its path. A list stands for itself and for its first item. */
function fieldsOf(given, path = []) {
  const schema = given.anyOf?.find(({ type }) => type !== 'null') ?? given;
  const children = schema.items ? [[0, schema.items]] : Object.entries(schema.properties ?? {});
  const own = path.length > 0 ? [{ path, schema: { ...schema, type: [schema.type].flat()[0] } }] : [];
  return [...own, ...children.flatMap(([key, child]) => fieldsOf(child, [...path, key]))];
}

function withValue(target, [key, ...rest], value) {
  if (key === undefined) return value;
  const copy = typeof key === 'number' ? [...(target ?? [])] : { ...target };
  return Object.assign(copy, { [key]: withValue(target?.[key], rest, value) });
}

/**
 * The faults to try on an operation of the OpenAPI document. Each is a path into a valid request and the value to
 * put there, so that all else in the request gets it as far into the server as it can go.
 */
export function faultsFor({ parameters = [], requestBody }, salt) {
  const { 'application/json': json, 'multipart/form-data': form } = requestBody?.content ?? {};
  const fields = [
    ...parameters
      .filter((p) => p.in === 'query')
      .flatMap(({ name, schema }) => fieldsOf(schema, ['query', name])),
    ...(json ? fieldsOf(json.schema, ['body']).slice(1) : []),
  ];
  const put = (path, values) => values.map((value) => ({ path, value }));
  return [
    ...fields.flatMap(({ path, schema }, index) =>
      put(path, valuesFor(path.at(-1), schema, salt * 100 + index)),
    ),
    ...put(['id'], parameters.some((p) => p.in === 'path') ? PATH_VALUES : []),
    ...put(['raw'], requestBody ? RAW_BODIES : []),
    ...put(['raw'], form ? MULTIPART_BODIES : []),
    ...put(['headers', 'idempotency-key'], requestBody ? ['x'.repeat(5_000)] : []),
  ];
}

export function applyFault(request, { path, value }) {
  if (path[0] !== 'raw') return withValue(request, path, value);
  return { ...request, body: new Blob([value.text]), headers: { 'content-type': value.type } };
}
