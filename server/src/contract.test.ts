import { ApiClient } from './testing/api-client';
import { badRequestContract } from './testing/contract/bad-requests';
import { eraseContract } from './testing/contract/erase';
import { logContract } from './testing/contract/log';
import { tokenContract } from './testing/contract/tokens';
import { startServer, type ServerProcess } from './testing/server-process';
import { createStandIn } from './testing/stand-in';
import { describeEachDatabase } from './testing/suite-resources';

const limits = { vaultBytes: 2_000_000, tokensPerVault: 3 };

function contract(api: () => ApiClient) {
  describe('tokens', () => tokenContract(api, limits));
  describe('the log', () => logContract(api));
  describe('erasing', () => eraseContract(api));
  describe('bad requests', () => badRequestContract(api, limits));
}

describe('the stand-in', () => {
  const api = new ApiClient('http://stand-in', createStandIn({ limits }).fetch);
  contract(() => api);
});

describeEachDatabase('a server process', (newDatabase) => {
  let server: ServerProcess;
  beforeAll(async () => {
    server = await startServer({
      env: {
        DATABASE_URL: await newDatabase(),
        MAX_VAULT_BYTES: String(limits.vaultBytes),
        MAX_TOKENS_PER_VAULT: String(limits.tokensPerVault),
      },
    });
  });
  afterAll(() => server?.stop());

  contract(() => new ApiClient(server.url));
});
