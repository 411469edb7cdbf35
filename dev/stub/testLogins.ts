/** The login that the stub's /auth/basic and /auth/digest routes accept. */
export const TEST_LOGIN = { username: 'admin', password: 'grüne-Tür-42' } as const;

/** The token that the stub's /auth/bearer route accepts. */
export const TEST_TOKEN = 'stub-token-7f3a9c';
