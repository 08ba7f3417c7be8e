type Attributes = Record<string, string | number | boolean | null | undefined>;

/** Control characters, unpaired surrogates and non-characters, which XML 1.0 cannot represent. */
const INVALID_CHARACTER_PATTERN = /[^\t\n\r\u0020-\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu;

/** Line breaks and tabs are escaped too, because a parser normalises literal ones. */
const ESCAPES: Record<string, string> = {
  "&": "&amp;",
  "<": "&lt;",
  ">": "&gt;",
  '"': "&quot;",
  "\t": "&#9;",
  "\n": "&#10;",
  "\r": "&#13;",
};

function escapeText(text: string): string {
  return text
    .replace(INVALID_CHARACTER_PATTERN, "")
    .replace(/[&<>"\t\n\r]/g, (character) => ESCAPES[character]);
}

/** `content` is XML. Attributes that are null or undefined are omitted. */
export function formatElement(name: string, attributes: Attributes, content = ""): string {
  const attributeText = Object.entries(attributes)
    .filter(([, value]) => value !== null && value !== undefined)
    .map(([key, value]) => ` ${key}="${typeof value === "string" ? escapeText(value) : value}"`)
    .join("");
  return content === ""
    ? `<${name}${attributeText}/>`
    : `<${name}${attributeText}>${content}</${name}>`;
}

/** Returns no XML for null or empty `text`. */
export function formatTextElement(name: string, text: string | null): string {
  return text ? `<${name}>${escapeText(text)}</${name}>` : "";
}

/** Puts each non-empty item of `children` on a line of its own. */
export function joinLines(children: string[]): string {
  return `\n${children.filter((child) => child !== "").join("\n")}\n`;
}
