import { createExcerpt, CurlParseError } from './CurlParseError';
import { getOptionDefinition, isKnownOption, type OptionDefinition } from './optionTable';

export interface CurlOption extends OptionDefinition {
  /** The name as typed, such as `-d` for `--data`. */
  spelling: string;
  /** Empty for an option without a value. */
  value: string;
}

const TYPOGRAPHIC_DASHES_PATTERN = /^[-‐‑‒–—−]{1,2}/;
/** In Windows PowerShell, `curl` is an alias of Invoke-WebRequest. curl would misread these. */
const POWERSHELL_PARAMETER_PATTERN = /^-(?:Uri|Method|Headers|Body|ContentType|UseBasicParsing)$/i;

/** Editors turn both `-` and `--` into one dash, so the name decides which it was. */
function restoreDashes(word: string): string {
  const dashes = TYPOGRAPHIC_DASHES_PATTERN.exec(word)?.[0];
  if (dashes === undefined || dashes === '-') {
    return word;
  }
  const rest = word.slice(dashes.length);
  const isLong = dashes.length === 2 || isKnownOption(`--${rest}`) || /^[a-z]{2,}[-.\d]/.test(rest);
  return (isLong ? '--' : '-') + rest;
}

/** Splits `-sXPUT` into `-s` and `-X` with the attached value `PUT`, and `--data=a` likewise. */
function splitOptionWord(word: string): { spellings: string[]; attachedValue?: string } {
  if (word.startsWith('--')) {
    const equalsIndex = word.indexOf('=');
    return equalsIndex === -1
      ? { spellings: [word] }
      : { spellings: [word.slice(0, equalsIndex)], attachedValue: word.slice(equalsIndex + 1) };
  }
  const spellings: string[] = [];
  for (let index = 1; index < word.length; index += 1) {
    const spelling = `-${word.charAt(index)}`;
    spellings.push(spelling);
    if (getOptionDefinition(spelling).takesValue) {
      return { spellings, attachedValue: word.slice(index + 1) || undefined };
    }
  }
  return { spellings };
}

export function createFileError({ spelling }: CurlOption, fileName: string): CurlParseError {
  return new CurlParseError({
    type: 'file_argument',
    option: spelling,
    fileName: createExcerpt(fileName),
  });
}

function createOption(spelling: string, value: string | undefined): CurlOption {
  if (value === undefined) {
    throw new CurlParseError({ type: 'missing_option_value', option: spelling });
  }
  const option = { ...getOptionDefinition(spelling), spelling, value };
  switch (option.role) {
    case 'file':
      throw createFileError(option, value);
    case 'multipart':
      throw new CurlParseError({ type: 'multipart_form', option: spelling });
    case 'unsupported':
      throw new CurlParseError({ type: 'unsupported_option', option: spelling });
    default:
      return option;
  }
}

/** Returns the options in order. A positional argument becomes a `--url` option. */
export function parseArguments(words: string[]): CurlOption[] {
  const options: CurlOption[] = [];
  for (let index = 0; index < words.length; index += 1) {
    const word = restoreDashes(words[index] ?? '');
    if (POWERSHELL_PARAMETER_PATTERN.test(word)) {
      throw new CurlParseError({ type: 'unsupported_option', option: word });
    }
    if (!word.startsWith('-')) {
      options.push(createOption('--url', word));
    } else if (word !== '--') {
      const { spellings, attachedValue } = splitOptionWord(word);
      for (const spelling of new Set(spellings)) {
        const { takesValue } = getOptionDefinition(spelling);
        index += takesValue && attachedValue === undefined ? 1 : 0;
        options.push(createOption(spelling, takesValue ? (attachedValue ?? words[index]) : ''));
      }
    }
  }
  return options;
}

export function filterOptions(options: CurlOption[], ...names: string[]): CurlOption[] {
  return options.filter((option) => names.includes(option.name));
}

export function hasOption(options: CurlOption[], ...names: string[]): boolean {
  return filterOptions(options, ...names).length > 0;
}

/** As in curl, the last occurrence of an option wins. */
export function findOptionValue(options: CurlOption[], name: string): string | undefined {
  return filterOptions(options, name).pop()?.value;
}
