/** Middleware that logs one warning if requests come through a proxy while TRUST_PROXY is 0. */
export function createProxyWarning({ settings, logger }) {
  let shouldWarn = settings.TRUST_PROXY === 0;
  return (request, _response, next) => {
    if (shouldWarn && request.get('X-Forwarded-For')) {
      shouldWarn = false;
      logger.warn(
        'A request has X-Forwarded-For, but TRUST_PROXY is 0, so all clients of the proxy share ' +
          'one sign-in rate limit. Set TRUST_PROXY to the number of proxies.',
      );
    }
    next();
  };
}
