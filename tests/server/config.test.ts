import { readFileSync } from 'node:fs';
import path from 'node:path';

import { parseOpenAiConfig, parseServerConfig } from '../../server/src/config';

function parseConfig(variables) {
  const environment = { OPENAI_API_KEY: 'test-key', ...variables };
  return { ...parseServerConfig(environment), ...parseOpenAiConfig(environment) };
}

function readExampleVariables() {
  const text = readFileSync(path.join(__dirname, '../../.env.example'), 'utf8');
  const assignments = [...text.matchAll(/^(?:# )?([A-Z_]+)=(.*)$/gm)];
  return Object.fromEntries(assignments.map(([, name, value]) => [name, value]));
}

describe('configuration', () => {
  it.each([undefined, '', ' '])('requires OPENAI_API_KEY when it is %j', (apiKey) => {
    expect(() => parseConfig({ OPENAI_API_KEY: apiKey })).toThrow('OPENAI_API_KEY: Required');
  });

  it('uses the default for a blank variable', () => {
    expect(parseConfig({ PORT: '' }).PORT).toBe(8787);
  });

  it('reads TRUSTED_PROXIES as a list', () => {
    const config = parseConfig({ TRUSTED_PROXIES: '192.0.2.0/24, ::1,loopback' });

    expect(config.TRUSTED_PROXIES).toEqual(['192.0.2.0/24', '::1', 'loopback']);
  });

  it.each([
    ['PORT', 'eighty'],
    ['PORT', '70000'],
    ['RATE_LIMIT_PER_MINUTE', '0'],
    ['TRUSTED_PROXIES', 'true'],
    ['GENERATE_TIMEOUT_MS', '25s'],
    ['OPENAI_BASE_URL', 'localhost:8080'],
    ['OPENAI_REASONING_EFFORT', 'extreme'],
  ])('names %s when it is "%s"', (name, value) => {
    expect(() => parseConfig({ [name]: value })).toThrow(`${name}: `);
  });
});

describe('.env.example', () => {
  it('lists every variable', () => {
    const variableNames = Object.keys(parseConfig({ TRUSTED_PROXIES: 'loopback' }));

    expect(Object.keys(readExampleVariables()).sort()).toEqual(variableNames.sort());
  });

  it('shows the defaults', () => {
    const config = parseConfig({ ...readExampleVariables(), OPENAI_API_KEY: 'test-key' });

    expect(config).toEqual(parseConfig({}));
  });
});
