import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import * as fc from 'fast-check';
import { RateLimiterMemory, RateLimiterPostgres } from 'rate-limiter-flexible';
import { startLocalIdentityProvider } from '../../dev/server/localIdentityProvider.js';
import { GUEST_FRAME_TYPES, GUEST_ROUTES } from '../../server/guests/access.js';
import { encodeCursor } from '../../server/http/pagination.js';
import { buildPath, sendScenarioRequest } from '../support/apiScenario/requests.js';
import { runApiScenario } from '../support/apiScenario/runApiScenario.js';
import { openGuestLobby } from '../support/guests.js';
import { signUpUsers } from '../support/signUp.js';
import { startTestServer } from '../support/testServer.js';

const AWKWARD_VALUES = [
  ...[undefined, null, true, -1, 0.5, 1e308, [], {}, [null], { length: 1e9 }],
  ...[
    '',
    ' ',
    '0',
    '\0',
    'a\0b c d e f',
    '\ud800 lone surrogate',
    "'; DROP TABLE users; --",
    '%_\\',
  ],
  ...[
    '__proto__',
    'constructor',
    '9'.repeat(18),
    '9'.repeat(30),
    'x'.repeat(5000),
    '🎬'.repeat(300),
  ],
  ...['0000-01-01T00:00:00Z', '9999-12-31T23:59:59-23:59'],
];
const AWKWARD_CURSORS = [
  [1e-320, -1, '1'],
  [1, 2 ** 40, '\0'],
  [2 ** 31, '1'],
  '9'.repeat(18),
  {},
].map(encodeCursor);
const RANDOM_VALUES = fc.sample(fc.oneof(fc.jsonValue(), fc.string({ unit: 'binary' })), {
  seed: 1,
  numRuns: 8,
});
const MALFORMED_BODIES = ['{', 'null', '[]', '', '['.repeat(50_000), `"${'x'.repeat(300_000)}"`];

const identityProvider = await startLocalIdentityProvider();
const server = await startTestServer({ environment: identityProvider.environment });
after(() => Promise.all([server.close(), identityProvider.close()]));

async function recordValidRequests() {
  const requests = [];
  function recordRequest(request) {
    requests.push(request);
    return sendScenarioRequest(request);
  }
  await runApiScenario({ server, clients: await signUpUsers(server, 3), send: recordRequest });
  return requests;
}

function listRoutes(routerKinds) {
  const routers = server.features.flatMap((feature) =>
    routerKinds.flatMap((kind) => feature[kind] ?? []),
  );
  const listLayerRoutes = ({ route, handle }) =>
    route
      ? Object.keys(route.methods).map((method) => `${method.toUpperCase()} ${route.path}`)
      : (handle.stack ?? []).flatMap(listLayerRoutes);
  return routers.flatMap((router) => router.stack.flatMap(listLayerRoutes));
}

function listFrameRoutes() {
  const frameTypes = server.features.flatMap((feature) => Object.keys(feature.frames ?? {}));
  return frameTypes.map((type) => `FRAME ${type}`);
}

/** Returns copies of `value` in which one part, at any depth, is `replacement`. */
function replaceEachPart(value, replacement) {
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([key, part]) =>
    [replacement, ...replaceEachPart(part, replacement)].map((newPart) =>
      Object.assign(structuredClone(value), { [key]: newPart }),
    ),
  );
}

function listMutations(request) {
  const query = request.route.startsWith('GET')
    ? { cursor: '', limit: '20', ...request.query }
    : null;
  return [...AWKWARD_VALUES, ...AWKWARD_CURSORS, ...RANDOM_VALUES].flatMap((value) => {
    const text = typeof value === 'string' ? value : String(JSON.stringify(value));
    return [
      ...replaceEachPart(request.params, text).map((params) => ({ ...request, params })),
      ...replaceEachPart(query, text).map((newQuery) => ({ ...request, query: newQuery })),
      ...replaceEachPart(request.body, value).map((body) => ({ ...request, body })),
    ];
  });
}

const requests = await recordValidRequests();

describe('every route and frame', () => {
  it('is part of the scenario that the tests below use', () => {
    const expectedRoutes = [
      ...listRoutes(['publicRoutes', 'accountRoutes', 'routes']),
      ...listFrameRoutes(),
    ];
    assert.deepEqual(
      [...new Set(requests.map(({ route }) => route))].sort(),
      expectedRoutes.sort(),
    );
  });

  it('needs a token unless it is public', async () => {
    for (const route of listRoutes(['accountRoutes', 'routes'])) {
      const request = {
        ...requests.find((candidate) => candidate.route === route),
        user: server.anonymousClient,
      };
      await assert.rejects(sendScenarioRequest(request), { status: 401 }, route);
    }
  });

  it("refuses a guest unless it is on the guests' list", async () => {
    const { guest } = await openGuestLobby(server);
    const logoutRoute = 'POST /auth/logout';
    const routes = [...listRoutes(['accountRoutes', 'routes']), ...listFrameRoutes(), 'FRAME ping'];
    const openRoutes = [];

    for (const route of [...routes.filter((other) => other !== logoutRoute), logoutRoute]) {
      const request = requests.find((candidate) => candidate.route === route);
      const isRefused = await sendScenarioRequest({ ...request, route, user: guest }).then(
        () => false,
        (error) => error.status === 403 && error.message === 'Sign up to do that.',
      );
      if (!isRefused) openRoutes.push(route);
    }

    const expectedRoutes = [...GUEST_ROUTES, ...GUEST_FRAME_TYPES.map((type) => `FRAME ${type}`)];
    assert.deepEqual(openRoutes.sort(), expectedRoutes.sort());
  });

  it('answers a wrong value in any field without a server error', async (t) => {
    // A rate limit would answer most of these before the route could.
    for (const limiter of [RateLimiterMemory, RateLimiterPostgres]) {
      t.mock.method(limiter.prototype, 'consume', async () => {});
    }
    const failures = [];

    // The scenario goes on afterwards, which shows that the valid request's write is intact.
    async function sendWithMutations(request) {
      const response = await sendScenarioRequest(request);
      for (const { user, ...mutation } of listMutations(request)) {
        await sendScenarioRequest({ user, ...mutation }).catch((error) => {
          if (!(error.status < 500)) failures.push(`${error.message} ${JSON.stringify(mutation)}`);
        });
      }
      return response;
    }

    await runApiScenario({
      server,
      clients: await signUpUsers(server, 3),
      send: sendWithMutations,
    });
    assert.deepEqual(failures, []);
  });

  it('answers a malformed body without a server error', async () => {
    for (const request of requests.filter(({ route }) => /^(POST|PUT|PATCH)/.test(route))) {
      for (const body of MALFORMED_BODIES) {
        const response = await fetch(`${server.url}${buildPath(request)}`, {
          method: request.route.split(' ')[0],
          headers: {
            Authorization: `Bearer ${request.user.token}`,
            'Content-Type': 'application/json',
          },
          redirect: 'manual',
          body,
        });
        assert.ok(response.status < 500, `${request.route} answered ${await response.text()}`);
      }
    }
  });
});
