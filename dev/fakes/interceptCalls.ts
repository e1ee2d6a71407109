export type Interceptor = (
  invoke: () => unknown,
  methodName: string,
) => unknown;

/** Returns a view of `service` that routes every method call through `interceptor`. */
export function interceptCalls<Service extends object>(
  service: Service,
  interceptor: Interceptor,
): Service {
  const methods = Object.keys(service).map((methodName) => [
    methodName,
    (...args: unknown[]) =>
      interceptor(
        () =>
          Reflect.apply(
            Reflect.get(service, methodName) as () => unknown,
            service,
            args,
          ),
        methodName,
      ),
  ]);
  return Object.fromEntries(methods);
}
