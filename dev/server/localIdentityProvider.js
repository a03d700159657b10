import { randomUUID } from 'node:crypto';
import express from 'express';
import { HttpServer, OAuth2Issuer, OAuth2Service } from 'oauth2-mock-server';

const HOST = '127.0.0.1';
const NAME = 'Local ID';
const CLIENT_ID = 'thumbwar-dev';

function escapeHtml(text) {
  return String(text).replace(/[&<>"]/g, (character) => `&#${character.charCodeAt(0)};`);
}

function renderFormPage({ action, hiddenFields, content }) {
  const inputs = Object.entries(hiddenFields).map(
    ([name, value]) =>
      `<input type="hidden" name="${escapeHtml(name)}" value="${escapeHtml(value)}">`,
  );
  return `<!doctype html><html lang="en"><title>${NAME}</title>
    <meta name="viewport" content="width=device-width">
    <body style="font-family: system-ui; margin: 2rem"><h1>${NAME}</h1>
    <form method="post" action="${escapeHtml(action)}">${inputs.join('')}${content}</form>`;
}

// oauth2-mock-server's own /authorize has neither the "code id_token" type nor the form_post mode.
function createAuthorizationRoutes(signIdToken) {
  const router = express.Router();

  router.get('/authorize', ({ query }, response) => {
    if (query.response_type !== 'code id_token' || query.response_mode !== 'form_post') {
      response.status(400).send('Expected response_type=code id_token, response_mode=form_post.');
      return;
    }
    const content = `<label>Email <input type="email" name="email" value="social@example.com"></label>
      <button>Continue</button> <button name="error" value="access_denied">Cancel</button>`;
    response.send(renderFormPage({ action: '/authorize', hiddenFields: query, content }));
  });

  router.post('/authorize', express.urlencoded(), async ({ body }, response) => {
    const { client_id: aud, redirect_uri: action, email, error, nonce, state } = body;
    const claims = { aud, sub: `local:${email}`, email, email_verified: true, nonce };
    const hiddenFields = error
      ? { state, error }
      : { state, code: randomUUID(), id_token: await signIdToken(claims) };
    const content = '<script>document.forms[0].submit()</script>';
    response.send(renderFormPage({ action, hiddenFields, content }));
  });

  return router;
}

/**
 * Starts an OpenID Connect provider on loopback that signs in any address. `environment` holds the
 * server's settings that switch it on. `signIdToken(claims)` signs a token without the browser.
 */
export async function startLocalIdentityProvider({ port = 0 } = {}) {
  const issuer = new OAuth2Issuer();
  await issuer.keys.generate('RS256');

  function signIdToken(claims) {
    return issuer.buildToken({
      scopesOrTransform: (_header, payload) => Object.assign(payload, { aud: CLIENT_ID }, claims),
    });
  }

  const app = express();
  app.use(createAuthorizationRoutes(signIdToken), new OAuth2Service(issuer).requestHandler);
  const server = new HttpServer(app);
  await server.start(port, HOST);
  issuer.url = `http://${HOST}:${server.address().port}`;

  const provider = { id: 'local', name: NAME, issuer: issuer.url, clientId: CLIENT_ID };
  return {
    environment: { OIDC_PROVIDERS: JSON.stringify([provider]) },
    signIdToken,
    close: () => server.stop(),
  };
}
