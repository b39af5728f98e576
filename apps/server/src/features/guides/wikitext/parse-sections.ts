import * as v from 'valibot';
import wtf from 'wtf_wikipedia';

/** The parameters by name. `template` is the template's lower-case name. */
export type Template = Record<string, unknown>;

export interface PageSection {
  heading: string;
  /** The lower-case heading of the enclosing top-level section. */
  topHeading: string;
  text: string;
  templates: Template[];
}

interface InlineTemplate extends Template {
  name?: string;
  nome?: string;
  /** The positional parameters. */
  list?: string[];
}

type TemplateHandler = (
  source: string,
  templates: Template[],
  parseTemplate: (source: string) => InlineTemplate,
) => string;

const UNITS = [
  'km',
  'm',
  'mi',
  'ft',
  'ha',
  'kg',
  'EUR',
  'USD',
  'GBP',
  'JPY',
  'CNY',
  'CHF',
  'INR',
  'AUD',
  'CAD',
];
/** Common entities that the parser does not decode. */
const CHARACTERS_BY_ENTITY: Record<string, string> = {
  '&yen;': '¥',
  '&euro;': '€',
  '&pound;': '£',
  '&deg;': '°',
  '&times;': '×',
  '&frac12;': '½',
  '&sup2;': '²',
  '&hellip;': '…',
  '&rarr;': '→',
  '&thinsp;': ' ',
  '&shy;': '',
};
/** A link whose target has no namespace. */
const ARTICLE_LINK_PATTERN = /\[\[(?:[^[\]|:]*\|)?([^[\]|:]*)\]\]/g;
const TemplateListSchema = v.array(v.object({ json: v.function() }));
const TemplateSchema = v.record(v.string(), v.unknown());

function defineInlineTemplate(formatValue: (value: string) => string): TemplateHandler {
  return (source, _templates, parseTemplate) => formatValue(parseTemplate(source).list?.[0] ?? '');
}

// Without a handler, the parser deletes a template from its sentence.
wtf.extend((_models: unknown, handlers: Record<string, TemplateHandler>) => {
  for (const unit of UNITS)
    handlers[unit.toLowerCase()] = defineInlineTemplate((value) => `${value} ${unit}`);
  for (const name of ['iata', 'phone', 'station']) handlers[name] = defineInlineTemplate((value) => value);
  handlers.prix = (source, _templates, parseTemplate) => parseTemplate(source).list?.join(' ') ?? '';
  handlers.marker = (source, templates, parseTemplate) => {
    const marker = parseTemplate(source);
    templates.push(marker);
    return marker.name ?? marker.nome ?? '';
  };
});

/** Removes the empty brackets and the spaces that deleted templates leave. */
function normalizeText(text: string): string {
  return text
    .replace(/&\w+;/g, (entity) => CHARACTERS_BY_ENTITY[entity] ?? entity)
    .replace(/^[ :]*[*#]+ */gm, '• ')
    .replace(/^(• *|:+ *)$/gm, '')
    .replace(/\([ ,;]*\)/g, '')
    .replace(/ +/g, ' ')
    .replace(/ ([,.])(?=\s|$)/g, '$1')
    .replace(/\n{3,}/g, '\n\n')
    .trim();
}

export function convertToPlainText(wikitext: string): string {
  return normalizeText(wtf(wikitext).text());
}

export function parseSections(wikitext: string): PageSection[] {
  // The parser mistakes the pipe of a link inside a template for a separator.
  const document = wtf(wikitext.replace(ARTICLE_LINK_PATTERN, '$1'));
  let topHeading = '';
  return document.sections().map((section) => {
    if (section.depth() === 0) topHeading = section.title().toLowerCase();
    const templates = section.templates();
    v.assert(TemplateListSchema, templates);
    return {
      heading: section.title(),
      topHeading,
      text: normalizeText(section.text({})),
      templates: templates.map((template) => v.parse(TemplateSchema, template.json())),
    };
  });
}
