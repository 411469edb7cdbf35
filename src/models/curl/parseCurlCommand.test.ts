import fc from 'fast-check';

import { PROPERTY_PARAMETERS, shellTextArbitrary } from '../../../test/arbitraries';
import fixtureCases from '../../../test/fixtures/curl-commands.json';
import { sendWithOutcomes } from '../../../test/http/sendWithOutcomes';
import { MAX_CURL_BYTE_COUNT } from './CurlCommand';
import { parseCurlCommand } from './parseCurlCommand';

const URL = 'http://lamp.example/set';

function parseRequest(command: string) {
  const result = parseCurlCommand(command);
  if (result.kind !== 'request') {
    throw new Error(`Expected a request, received ${JSON.stringify(result)}`);
  }
  return result;
}

describe('fixture', () => {
  const ERROR_BY_CASE_NAME: Record<string, object> = {
    'body from a file': { type: 'file_argument', option: '-d', fileName: 'body.json' },
    'multipart form': { type: 'multipart_form', option: '-F' },
    'command substitution': { type: 'command_substitution', text: '$(date)' },
    'unclosed quote': { type: 'unclosed_quote', quote: "'" },
    'unsupported method': { type: 'unsupported_method', method: 'PROPFIND' },
  };

  it.each(fixtureCases.filter((row) => row.expectedRequest))(
    'sends the expected request for $name',
    async ({ command, expectedRequest }) => {
      const { timeoutSec, ...fields } = parseRequest(command).request;

      const [{ method, url, headers, body }] = (await sendWithOutcomes(fields)).requests;

      const headerMap = Object.fromEntries(headers.map(({ name, value }) => [name, value]));
      expect({ method, url, headers: headerMap, body }).toEqual(expectedRequest);
    },
  );

  it.each(fixtureCases.filter((row) => row.expectedError))(
    'returns an error for $name that $expectedError',
    ({ name, command }) => {
      expect(parseCurlCommand(command)).toEqual({ kind: 'error', error: ERROR_BY_CASE_NAME[name] });
    },
  );
});

describe('a plain URL', () => {
  it.each([
    [` ${URL}\n`, URL],
    ['192.0.2.7/relay/0?turn=on', 'http://192.0.2.7/relay/0?turn=on'],
    ['nas:8080', 'http://nas:8080'],
    ['http://<ip>/cm?cmnd=Power On', 'http://<ip>/cm?cmnd=Power On'],
    ['http://lamp.example/curl', 'http://lamp.example/curl'],
  ])('reads %j', (text, url) => {
    expect(parseCurlCommand(text)).toEqual({ kind: 'url', url });
  });
});

describe('pasted text', () => {
  const COMMAND = `curl -X PUT -d on=1 ${URL}`;

  it.each([
    ['a bash prompt', `pi@hub:~/bin $ ${COMMAND}`],
    ['a root prompt', `# ${COMMAND}`],
    ['a zsh prompt', `➜  ~ ${COMMAND}`],
    ['a cmd prompt', `C:\\Users\\Admin>${COMMAND}`],
    ['a PowerShell prompt', `PS C:\\> curl.exe -X PUT -d on=1 ${URL}`],
    ['sudo and a program path', `sudo /usr/bin/${COMMAND}`],
    ['a comment above', `# curl switches the lamp on\n${COMMAND}`],
    ['a commented-out command below', `${COMMAND}\n# curl -X DELETE ${URL}`],
    ['a Markdown fence', `\`\`\`bash\n${COMMAND}\n\`\`\``],
    ['Markdown backticks', `\`${COMMAND}\``],
    ['a crontab schedule', `*/5 * * * * ${COMMAND}`],
    ['YAML quotes', `shell_command:\n  lamp: '${COMMAND}'`],
    ['an assignment of its output', `RESPONSE=$(${COMMAND})`],
    ['a semicolon before a command', `${COMMAND};echo`],
    ['an indented URL on the next line', `curl -X PUT -d on=1\n  ${URL}`],
    ['a curly and a straight quote', `curl -X “PUT" -d “on=1” ${URL}`],
    ['output below', `${COMMAND}\ncurl: (7) Couldn't connect`],
    ['a trailing pipe', `${COMMAND}| jq '.on'`],
    ['a trailing comment', `${COMMAND} # it's on`],
    ['a further command', `${COMMAND}&& echo done`],
    ['a background operator', `${COMMAND} &`],
    ['redirections', `curl -X PUT >/dev/null 2>&1 -d on=1 ${URL}>out.txt`],
    ['continuations with CRLF', `curl \\\r\n -X PUT \\\r\n -d on=1 \\\r\n ${URL}\r\n`],
    ['spaces after a continuation', `curl -X PUT\\ \n -d on=1 \\  \n ${URL}`],
    ['blank lines after a continuation', `curl -X PUT -d on=1 \\\n\n ${URL}`],
    ['secondary prompts', `$ curl -X PUT \\\n> -d on=1 \\\n> ${URL}`],
    ['lost line breaks', `curl \\ -X PUT \\ -d on=1 \\ ${URL}`],
    ['lost continuations', `curl ${URL}\n  -X PUT\n  --data on=1`],
    ['caret continuations', `curl -X PUT ^\r\n -d "on=1" ^\r\n ${URL}`],
    ['backtick continuations', `curl.exe -X PUT \`\n -d on=1 \`\n ${URL}`],
    ['non-breaking spaces', COMMAND.replaceAll(' ', '\u00a0')],
    ['curly quotes in one direction', `curl -X ”PUT” -d‘on=1′ “${URL}”`],
    ['typographic dashes', `curl —request PUT –sd on=1 ${URL}`],
    ['values after equals signs', `curl --request=put --data=on=1 --url=${URL}`],
    ['a link in angle brackets', `curl -X PUT -d on=1 <${URL}>`],
    ['output options', `curl -sSvi -o out.txt -w '%{http_code}' --compressed -XPUT -don=1 ${URL}`],
  ])('reads a command with %s as the clean command', (_, text) => {
    expect(parseCurlCommand(text)).toEqual(parseRequest(COMMAND));
  });

  it.each([
    ['an unquoted &', `${URL}?a=1&b=2`, `${URL}?a=1&b=2`],
    ['an unquoted ;', `${URL}?do=Power1;Delay%205`, `${URL}?do=Power1;Delay%205`],
    ['an unquoted &amp;', `${URL}?a=1&amp;b=2`, `${URL}?a=1&b=2`],
    ['escaped brackets', `'${URL}?a\\[0\\]=1'`, `${URL}?a[0]=1`],
    ['globbing characters after -g', `-g '${URL}?a={1,2}'`, `${URL}?a={1,2}`],
    ['a port and no scheme', 'nas:8080/on', 'http://nas:8080/on'],
    ['--url-query', `--url-query 'q=a b' '${URL}?a=1'`, `${URL}?a=1&q=a+b`],
  ])('reads a URL with %s', (_, text, url) => {
    expect(parseRequest(`curl ${text}`).request.url).toBe(url);
  });

  it.each([
    [
      'single quotes',
      `'a\u00a0–b “c” \\\r\n^"# | $(d) \`e\`'`,
      'a\u00a0–b “c” \\\r\n^"# | $(d) `e`',
    ],
    ['double quotes', '"a\u00a0‘b’ \\" \\$c \\n"', 'a\u00a0‘b’ " $c \\n'],
    ['byte escapes', "$'\\xc3\\xa4\\u0021\\041'", 'ä!!'],
    ['a curly apostrophe', '‘it’s on’', 'it’s on'],
    ['curled JSON', '‘{“on”: true}’', '{"on": true}'],
    ['escaped curled JSON', '“{\\”on\\”: true}”', '{"on": true}'],
    ['doubled cmd quotes', '"{""on"":true}"', '{"on":true}'],
    ['a line break in cmd', '^"a^\r\n\r\nb ^& 5%^0^"', 'a\nb & 5%0'],
  ])('reads a body in %s', (_, text, body) => {
    expect(parseRequest(`curl ${URL} -d ${text}`).request.body).toBe(body);
  });
});

describe('options', () => {
  const JSON_HEADER = { name: 'Content-Type', value: 'application/json' };
  const DIGEST_AUTH = { type: 'digest', username: 'admin', password: 'p@ss' };

  it.each([
    ['', { method: 'GET', followRedirects: false, timeoutSec: null }],
    ['-I', { method: 'HEAD' }],
    ['-L', { followRedirects: true }],
    ['-m 2.5', { timeoutSec: 3 }],
    ["-X GET --data ''", { method: 'GET', bodyType: 'none' }],
    ['-u admin:a:b', { auth: { type: 'basic', username: 'admin', password: 'a:b' } }],
    ['--digest -u admin:p@ss', { auth: DIGEST_AUTH }],
    ['--anyauth --basic -u admin:p@ss', { auth: DIGEST_AUTH }],
    ['--oauth2-bearer abc', { auth: { type: 'bearer', token: 'abc' } }],
    ["-H 'authorization: Bearer abc'", { auth: { type: 'bearer', token: 'abc' }, headers: [] }],
    ["-H 'Authorization: Basic YTpi'", { auth: { username: 'a', password: 'b' }, headers: [] }],
    [
      "-H 'Authorization: Basic YWI='",
      { auth: { type: 'none' }, headers: [{ value: 'Basic YWI=' }] },
    ],
    ["-u a:b -H 'Authorization: Key c'", { auth: { type: 'none' }, headers: [{ value: 'Key c' }] }],
    ["-H 'Accept-Encoding: br' -H 'Content-Length: 9'", { headers: [] }],
    ["-H 'Content-Type: application/json' -d '{}'", { bodyType: 'json', headers: [] }],
    ["-H 'Content-Type: application/json' -d ON", { bodyType: 'text', headers: [JSON_HEADER] }],
  ])('maps %j to the form', (options, fields) => {
    expect(parseRequest(`curl ${options} ${URL}`).request).toMatchObject(fields);
  });

  it("takes a URL's credentials as Digest after --digest", () => {
    expect(parseRequest('curl --digest admin:p%40ss@lamp.example/set').request).toMatchObject({
      url: URL,
      auth: DIGEST_AUTH,
    });
  });

  it.each(['600', '0'])('caps -m %s at 120 seconds with a notice', (seconds) => {
    expect(parseRequest(`curl -m ${seconds} ${URL}`)).toMatchObject({
      request: { timeoutSec: 120 },
      notices: [{ type: 'timeout_capped' }],
    });
  });

  it.each([
    ['-k', { type: 'insecure_ignored' }],
    ['-u admin', { type: 'password_missing' }],
    ['--retry 3 -4 -U a:secret', { type: 'ignored_options', options: ['--retry', '-4', '-U'] }],
    ["-H 'no colon' -m soon", { type: 'ignored_options', options: ['-H', '-m'] }],
    ['-H Content-Type: -d on', { type: 'ignored_options', options: ['-H'] }],
  ])('gives a notice for %s', (options, notice) => {
    expect(parseRequest(`curl ${options} ${URL}`).notices).toEqual([notice]);
  });
});

describe('placeholders', () => {
  it.each([
    ['$TOKEN', `-H "Authorization: Bearer $TOKEN" ${URL}`, { auth: { token: '$TOKEN' } }],
    ['$TOKEN', `-H 'Authorization: Bearer $TOKEN' ${URL}`, { auth: { token: '$TOKEN' } }],
    ['<YOUR_KEY>', `${URL}?key=<YOUR_KEY>`, { url: `${URL}?key=<YOUR_KEY>` }],
    ['<your password>', `-u a:<your password> ${URL}`, { auth: { password: '<your password>' } }],
    ['<bridge-ip>', '<bridge-ip>/api', { url: 'http://<bridge-ip>/api' }],
    ['${HOST}', 'https://${HOST}/on', { url: 'https://${HOST}/on' }],
    ['[IP]', 'http://[IP]/on', { url: 'http://[IP]/on' }],
    ['$BASE_URL', '$BASE_URL/on', { url: '$BASE_URL/on' }],
    ['JENKINS_URL', 'JENKINS_URL/build', { url: 'JENKINS_URL/build' }],
    ['$1', `${URL}/$1`, { url: `${URL}/$1` }],
    ['${PIN…}', `-d "\${PIN:-1234}" ${URL}`, { body: '${PIN:-1234}' }],
    ['$PORT', "'http://nas:$PORT/on'", { url: 'http://nas:$PORT/on' }],
    ['$BASE_URL', "'$BASE_URL/on'", { url: '$BASE_URL/on' }],
    ['{id}', `${URL}/{id}`, { url: `${URL}/{id}` }],
    ['<NAME>', `-H '<NAME>: 1' ${URL}`, { headers: [{ name: '<NAME>' }] }],
    ['$COOKIES', `-b "$COOKIES" ${URL}`, { headers: [{ value: '$COOKIES' }] }],
    ['$TEXT', `--data-urlencode "text=Hi $TEXT!" ${URL}`, { body: 'text=Hi+$TEXT%21' }],
  ])('keeps and lists %s in: %s', (placeholder, text, request) => {
    expect(parseRequest(`curl ${text}`)).toMatchObject({
      request,
      notices: [{ type: 'placeholders', placeholders: [placeholder] }],
    });
  });

  it.each(["'cost=$HOME'", '"cost=\\$HOME"', "'<volume>30</volume>'"])(
    'finds none in the body %s',
    (body) => {
      expect(parseRequest(`curl -d ${body} ${URL}`).notices).toEqual([]);
    },
  );

  it('does not quote the part of a password that looks like a variable', () => {
    expect(parseRequest(`curl -u admin:pa$sword ${URL}`).notices).toEqual([
      { type: 'placeholders', placeholders: ['$…'] },
    ]);
  });
});

describe('errors', () => {
  it.each([
    ['blank text', ' \n', 'empty'],
    ['a sentence', 'I use curl every day', 'not_curl'],
    ['another program', `wget ${URL}`, 'not_curl'],
    ['text above 256 KB', `curl -d ${'ä'.repeat(MAX_CURL_BYTE_COUNT / 2)} ${URL}`, 'too_large'],
    ['no URL', 'curl -s', 'missing_url'],
    ['two URLs', `curl ${URL} ${URL}`, 'multiple_urls'],
    ['two commands', `curl ${URL}\ncurl ${URL}`, 'multiple_urls'],
    ['chained commands', `curl ${URL} && sleep 1 && curl ${URL}`, 'multiple_urls'],
    ['a numbered list of commands', `1. curl ${URL}\n2. curl ${URL}`, 'multiple_urls'],
    ['a URL range', `curl '${URL}/[1-3]'`, 'multiple_urls'],
    ['a URL list', `curl '${URL}/{on,off}'`, 'multiple_urls'],
    ['bytes that are not UTF-8', `curl -d $'\\xff' ${URL}`, 'binary_data'],
  ])('rejects %s', (_, text, type) => {
    expect(parseCurlCommand(text)).toEqual({ kind: 'error', error: { type } });
  });

  it.each([
    ['-H', { type: 'missing_option_value', option: '-H' }],
    ['-d "on', { type: 'unclosed_quote', quote: '"' }],
    ['-d “on', { type: 'unclosed_quote', quote: '“' }],
    ['-d "`date`"', { type: 'command_substitution', text: '`date`' }],
    ['-d $(echo a:secret | base64)', { type: 'command_substitution', text: '$(echo …)' }],
    ['-d @- <<EOF', { type: 'file_argument', option: '-d', fileName: '-' }],
    ['-T a.bin', { type: 'file_argument', option: '-T', fileName: 'a.bin' }],
    ['-H @a.txt', { type: 'file_argument', option: '-H', fileName: 'a.txt' }],
    ['-b a.txt', { type: 'file_argument', option: '-b', fileName: 'a.txt' }],
    ['--data-urlencode q@a', { type: 'file_argument', option: '--data-urlencode', fileName: 'a' }],
    ['--ntlm -u a:b', { type: 'unsupported_option', option: '--ntlm' }],
    ['-Method Post', { type: 'unsupported_option', option: '-Method' }],
    ['-X GET -d on=1', { type: 'body_not_allowed', method: 'GET' }],
    ['-I -d on=1', { type: 'body_not_allowed', method: 'HEAD' }],
    ['-X http://a.example/secret', { type: 'unsupported_method', method: 'http' }],
  ])('names the cause for %s', (options, error) => {
    expect(parseCurlCommand(`curl ${URL} ${options}`)).toEqual({ kind: 'error', error });
  });

  it.each([
    ['url', 'url_unsupported_scheme', 'ftp://nas.example/'],
    ['url', 'url_too_long', `${URL}/$ID/${'a'.repeat(2048)}`],
    ['headers', 'too_many_headers', `${'-H A:1 '.repeat(21)} ${URL}`],
    ['headers', 'control_character', `-H $'A: 1\\r\\nB: 2' ${URL}`],
    ['body', 'body_too_large', `-d ${'a'.repeat(64 * 1024 + 1)} ${URL}`],
    ['auth', 'too_long', `-u a:${'b'.repeat(8193)} ${URL}`],
  ])('reports the field %s as %s', (field, reason, text) => {
    expect(parseCurlCommand(`curl ${text}`)).toEqual({
      kind: 'error',
      error: { type: 'invalid_field', field, reason },
    });
  });

  it('cuts a long file name', () => {
    expect(parseCurlCommand(`curl -d @${'a'.repeat(99)} ${URL}`)).toMatchObject({
      error: { fileName: `${'a'.repeat(40)}…` },
    });
  });
});

it('never throws for arbitrary text', () => {
  const wordArbitrary = fc.oneof(
    fc.constantFrom('curl', URL, '-d', '-H', '-u', '-G', '--digest', '--data-urlencode', '\ud83d'),
    shellTextArbitrary,
    fc.string({ unit: 'binary' }),
  );
  const property = fc.property(
    fc.constantFrom('', 'curl '),
    fc.array(wordArbitrary),
    (start, words) => {
      expect(() => parseCurlCommand(start + words.join(' '))).not.toThrow();
    },
  );

  fc.assert(property, { ...PROPERTY_PARAMETERS, numRuns: 3000 });
});
