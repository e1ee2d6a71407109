export type PropertySchema = {
  type?: string | string[];
  anyOf?: PropertySchema[];
};

function getTypes({ type = [], anyOf = [] }: PropertySchema = {}): string[] {
  return [type, ...anyOf.map(getTypes)].flat();
}

/** Text that does not fit `types` is passed on, so that the server explains the mistake. */
function parseValue(text: string, types: string[]): unknown {
  if (types.includes('array')) return text.split(/[\s,]+/).filter(Boolean);
  if (types.includes('integer') && /^-?\d+$/.test(text)) return Number(text);
  if (types.includes('number') && /^-?\d+(\.\d+)?$/.test(text))
    return Number(text);
  if (types.includes('boolean') && /^(true|false)$/i.test(text)) {
    return text.toLowerCase() === 'true';
  }
  return text;
}

/** Converts `name=value` pairs to the types that the tool's input schema declares. */
export function parseToolArguments(
  pairs: string[],
  properties: Record<string, PropertySchema>,
): Record<string, unknown> {
  const entries = pairs.map((pair) => {
    const [, name, text] = /^([^=]+)=(.*)$/s.exec(pair) ?? [];
    if (name === undefined || text === undefined) {
      throw new Error(
        `an argument must have the form name=value, got "${pair}"`,
      );
    }
    return [name, parseValue(text, getTypes(properties[name]))];
  });
  return Object.fromEntries(entries);
}
