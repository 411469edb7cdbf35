import { findHeaderValue } from '../../src/models/httpHeaders';
import { formatDigestChallenge, verifyDigest } from './digestVerifier';
import { sendJson, type RouteContext } from './RouteContext';
import { TEST_LOGIN, TEST_TOKEN } from './testLogins';

const BASIC_CREDENTIALS = Buffer.from(`${TEST_LOGIN.username}:${TEST_LOGIN.password}`);

interface AuthCheck {
  isAuthorized: boolean;
  challenges: string[];
}

/** Query: `algorithm` (repeatable, default MD5), `qop` (`auth` or `none`) and `opaque`. */
function checkDigest(authorization: string, { request, query }: RouteContext): AuthCheck {
  const algorithms = query.has('algorithm') ? query.getAll('algorithm') : ['MD5'];
  const offeredOptions = algorithms.map((algorithm) => ({
    algorithm,
    hasQop: query.get('qop') !== 'none',
    opaque: query.get('opaque') ?? 'stub-opaque',
  }));
  return {
    isAuthorized:
      authorization !== '' &&
      offeredOptions.some((options) => verifyDigest(authorization, request, options)),
    challenges: offeredOptions.map(formatDigestChallenge),
  };
}

function checkAuthorization(context: RouteContext): AuthCheck {
  const authorization = findHeaderValue(context.request.headers, 'Authorization') ?? '';
  switch (context.argument) {
    case 'basic':
      return {
        isAuthorized: authorization === `Basic ${BASIC_CREDENTIALS.toString('base64')}`,
        challenges: ['Basic realm="Hooktile stub", charset="UTF-8"'],
      };
    case 'bearer':
      return {
        isAuthorized: authorization === `Bearer ${TEST_TOKEN}`,
        challenges: ['Bearer realm="Hooktile stub"'],
      };
    case 'digest':
      return checkDigest(authorization, context);
    default:
      throw new RangeError(`Scheme "${context.argument}" is not basic, bearer or digest.`);
  }
}

export function handleAuthRoute(context: RouteContext): void {
  const { isAuthorized, challenges } = checkAuthorization(context);
  if (!isAuthorized) {
    context.response.setHeader('WWW-Authenticate', challenges);
  }
  sendJson(context.response, isAuthorized ? 200 : 401, { authorized: isAuthorized });
}
