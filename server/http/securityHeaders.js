import helmet from 'helmet';

export function createSecurityHeaders() {
  return helmet({
    contentSecurityPolicy: {
      directives: {
        // Imported films have posters on other hosts, and a picked photo is a blob: or data: URL.
        imgSrc: ["'self'", 'blob:', 'data:', 'http:', 'https:'],
        connectSrc: ["'self'", 'blob:', 'data:'],
        // A phone on the home network reaches the server over plain http.
        upgradeInsecureRequests: null,
      },
    },
    // The social sign-in popup reports back through window.opener.
    crossOriginOpenerPolicy: false,
    // The app may be served from another origin than its pictures.
    crossOriginResourcePolicy: { policy: 'cross-origin' },
    originAgentCluster: false,
  });
}
