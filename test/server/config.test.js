import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { getContactEmail, optionalSettingsSchema } from '../../server/settings.js';
import { startTestServer } from '../support/testServer.js';

describe("the operator's links", () => {
  it('are public at GET /config', async (t) => {
    const server = await startTestServer({
      environment: {
        CONTACT_EMAIL: 'Help <help@example.com>',
        PRIVACY_URL: 'https://example.com/privacy',
        TERMS_URL: 'https://example.com/terms',
      },
    });
    t.after(() => server.close());
    const config = await server.anonymousClient.get('/config');
    assert.equal(config.contactEmail, 'help@example.com');
    assert.equal(config.privacyUrl, 'https://example.com/privacy');
    assert.equal(config.termsUrl, 'https://example.com/terms');
  });

  it('must be http or https URLs', () => {
    const environment = { TERMS_URL: 'example.com/terms' };
    assert.throws(() => optionalSettingsSchema.parse(environment), /must be an http/);
  });
});

describe('the contact address', () => {
  for (const MAIL_FROM of ['hello@example.com', '"Thumbwar, Ltd" <hello@example.com>']) {
    it(`defaults to the address in MAIL_FROM=${MAIL_FROM}`, () => {
      assert.equal(getContactEmail({ MAIL_FROM }), 'hello@example.com');
    });
  }

  it('prefers CONTACT_EMAIL to MAIL_FROM', () => {
    const settings = { CONTACT_EMAIL: 'help@example.com', MAIL_FROM: 'noreply@example.com' };
    assert.equal(getContactEmail(settings), 'help@example.com');
  });
});
