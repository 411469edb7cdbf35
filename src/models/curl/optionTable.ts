/**
 * - `request`: applied to the button.
 * - `output`: affects only what curl prints or stores, and is dropped silently.
 * - `ignored`: dropped with a notice. So is any option that the table does not list.
 * - `file`, `multipart`, `unsupported`: an error.
 */
type OptionRole = 'request' | 'output' | 'ignored' | 'file' | 'multipart' | 'unsupported';

export interface OptionDefinition {
  /** The long name, with its dashes. */
  name: string;
  role: OptionRole;
  takesValue: boolean;
}

/** Each entry is a long name, after its short name if it has one. `=` marks one with a value. */
const OPTIONS_BY_ROLE: Record<OptionRole, string> = {
  request: `
    -X,--request= -I,--head -G,--get --url= --url-query= -g,--globoff
    -H,--header= -A,--user-agent= -e,--referer= -b,--cookie=
    -d,--data= --data-ascii= --data-binary= --data-raw= --data-urlencode= --json=
    -u,--user= --basic --digest --anyauth --oauth2-bearer=
    -m,--max-time= -L,--location --location-trusted -k,--insecure`,
  output: `
    -s,--silent -S,--show-error -v,--verbose -i,--include --show-headers -#,--progress-bar
    --no-progress-meter -N,--no-buffer -f,--fail --fail-with-body --fail-early --compressed --raw
    -o,--output= --output-dir= --create-dirs -O,--remote-name --remote-name-all --no-clobber
    -J,--remote-header-name -R,--remote-time -D,--dump-header= -c,--cookie-jar= -w,--write-out=
    --stderr= --trace= --trace-ascii= --trace-time --styled-output --no-styled-output -q,--disable`,
  ignored: `
    --connect-timeout= --retry= --retry-delay= --retry-max-time= --max-redirs= --max-filesize=
    --limit-rate= --rate= -Y,--speed-limit= -y,--speed-time= --keepalive-time= --parallel-max=
    --expect100-timeout= --happy-eyeballs-timeout-ms= -r,--range= -C,--continue-at= -z,--time-cond=
    --etag-compare= --etag-save= --alt-svc= --hsts= --libcurl= --netrc-file= --proto= --proto-redir=
    --cacert= --capath= -E,--cert= --cert-type= --key= --key-type= --pass= --pinnedpubkey=
    --crlfile= --ciphers= --tls13-ciphers= --curves= --tls-max= --engine= --tlsuser= --tlspassword=
    --resolve= --connect-to= --interface= --local-port= --dns-servers= --doh-url=
    -x,--proxy= -U,--proxy-user= --proxy-header= --proxy-cacert= --proxy-cert= --proxy-key=
    --preproxy= --noproxy= --socks4= --socks4a= --socks5= --socks5-hostname=`,
  file: '-T,--upload-file= -K,--config=',
  multipart: '-F,--form= --form-string=',
  unsupported: `
    --ntlm --ntlm-wb --negotiate --aws-sigv4= --unix-socket= --abstract-unix-socket=
    --request-target= --proto-default= --variable=`,
};

const DEFINITION_BY_SPELLING = new Map<string, OptionDefinition>();
for (const role of Object.keys(OPTIONS_BY_ROLE) as OptionRole[]) {
  for (const entry of OPTIONS_BY_ROLE[role].trim().split(/\s+/)) {
    const spellings = entry.replace('=', '').split(',');
    const name = spellings[spellings.length - 1] ?? '';
    for (const spelling of spellings) {
      DEFINITION_BY_SPELLING.set(spelling, { name, role, takesValue: entry.endsWith('=') });
    }
  }
}

export function isKnownOption(spelling: string): boolean {
  return DEFINITION_BY_SPELLING.has(spelling);
}

export function getOptionDefinition(spelling: string): OptionDefinition {
  return (
    DEFINITION_BY_SPELLING.get(spelling) ?? { name: spelling, role: 'ignored', takesValue: false }
  );
}
