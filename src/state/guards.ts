// Type guards for stored state. A schema library would add about 0.5 MB of bytecode.

export type Guard<Value> = (value: unknown) => value is Value;

export const isBoolean: Guard<boolean> = (value) => typeof value === 'boolean';
export const isNumber: Guard<number> = (value) => typeof value === 'number';
export const isString: Guard<string> = (value) => typeof value === 'string';

export function isIntegerBelow(upperBound: number): Guard<number> {
  return (value): value is number =>
    isNumber(value) &&
    Number.isInteger(value) &&
    value >= 0 &&
    value < upperBound;
}

export function isOneOf<const Value>(options: readonly Value[]): Guard<Value> {
  return (value): value is Value => options.some((option) => option === value);
}

export function isNullOr<Value>(guard: Guard<Value>): Guard<Value | null> {
  return (value) => value === null || guard(value);
}

export function isArrayOf<Value>(guard: Guard<Value>): Guard<Value[]> {
  return (value): value is Value[] =>
    Array.isArray(value) && value.every(guard);
}

export function isObjectOf<Value>(guards: {
  [Key in keyof Value]: Guard<Value[Key]>;
}): Guard<Value> {
  const entries = Object.entries<Guard<unknown>>(guards);
  return (value): value is Value =>
    typeof value === 'object' &&
    value !== null &&
    entries.every(([key, guard]) => guard(Reflect.get(value, key)));
}
