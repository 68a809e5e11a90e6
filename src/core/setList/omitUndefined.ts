/** Returns a copy of `fields` without the keys whose value is undefined. */
export function omitUndefined<const Fields extends object>(fields: Fields): Fields {
  const definedFields: Partial<Fields> = {};
  for (const key in fields) {
    if (fields[key] !== undefined) definedFields[key] = fields[key];
  }
  return definedFields as Fields;
}
