function buildNameSet(names: string): Set<string> {
  return new Set(names.trim().split(/\s+/));
}

/** None of these loads a resource, submits, navigates or changes how its content is parsed. */
export const ALLOWED_TAGS = buildNameSet(`
  a abbr address article aside b bdi bdo big blockquote br caption center cite code col colgroup
  dd del dfn div dl dt em figcaption figure footer h1 h2 h3 h4 h5 h6 header hgroup hr i ins kbd li
  mark nav ol p pre q rp rt ruby s samp section small span strike strong sub sup table tbody td
  tfoot th thead time tr tt u ul var wbr
  math menclose mfrac mi mmultiscripts mn mo mover mpadded mphantom mprescripts mroot mrow ms
  mspace msqrt mstyle msub msubsup msup mtable mtd mtext mtr munder munderover semantics
`);

export const VOID_TAGS = buildNameSet('br col hr wbr');

/** Written as `div`, so that they keep their direction, language, id and line break. */
export const CONTAINER_TAGS = buildNameSet('html body main details summary');

/** Removed with their content. Any other unlisted tag is removed, and its content stays. */
export const DISCARDED_TAGS = buildNameSet(`
  annotation annotation-xml button iframe noembed noframes script select style svg template
  textarea title
`);

export const ALLOWED_ATTRIBUTES = buildNameSet(`
  align alt class colspan dir id lang reversed rowspan scope span start value
  accent display displaystyle linethickness mathvariant stretchy
`);

/** Colours, typefaces and line heights are left to the reader's settings. */
export const ALLOWED_CSS_PROPERTIES = buildNameSet(`
  clear direction display float font-size font-style font-variant font-weight list-style
  list-style-type margin margin-bottom margin-left margin-right margin-top padding-left
  padding-right text-align text-decoration text-indent text-transform unicode-bidi vertical-align
`);
