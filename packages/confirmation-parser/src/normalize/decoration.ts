interface Decoration {
  /** Every match of `pattern` has one of these. A search for them takes a fraction of the time of one for `pattern`. */
  markers: string[];
  pattern: RegExp;
  replacement: string;
}

const DECORATIONS: Decoration[] = [
  // Links and images.
  {
    markers: [':'],
    pattern: /[<[(]?(?:https?:\/\/|mailto:)\S+|\[(?:image|cid):[^\]\n]{0,200}\]|<tel:[^>\s]{0,50}>/gi,
    replacement: '',
  },
  // Mail programs put asterisks around bold text.
  { markers: ['*'], pattern: /\*(?<![^\s(]\*)([^*\n]{1,200})\*(?![\p{L}\d])/gu, replacement: '$1' },
  // And underscores around underlined text.
  { markers: ['_'], pattern: /(?<![^\s(])_([^_\n]{1,200})_(?![\p{L}\d_])/gu, replacement: '$1' },
  // The dots between a label and its value.
  { markers: ['..'], pattern: /(?: \.{3,40}:?|\.{2,40}:) /g, replacement: ': ' },
  { markers: ['‐', '‑', '‒', '−'], pattern: /[‐‑‒−]/g, replacement: '-' },
];

export function removeDecoration(source: string): string {
  return DECORATIONS.reduce(
    (text, { markers, pattern, replacement }) =>
      markers.some((marker) => text.includes(marker)) ? text.replace(pattern, replacement) : text,
    source,
  );
}
