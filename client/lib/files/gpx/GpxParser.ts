import { SaxesParser, type SaxesTagPlain } from "saxes";

import { FileError } from "@/lib/files/errors";
import { type ElementRule, type ParseState, ROOT_RULE } from "./elements";
import { EXTENSION_NAMESPACE, EXTENSION_PREFIX } from "./extension";
import { assertCountWithinLimit } from "./limits";
import type { GpxDocument } from "./types";
import { GpxValueError } from "./values";

const NOT_GPX_MESSAGE =
  "This isn't a GPX file. Export the track as GPX from the app or device that recorded it.";

/**
 * Builds a `GpxDocument` from successive pieces of text. Namespace processing is off, because
 * devices write undeclared prefixes: elements are matched by their local name and their parent.
 */
export class GpxParser {
  private readonly xmlParser = new SaxesParser({ xmlns: false });
  private readonly openRules: (ElementRule | undefined)[] = [];
  private readonly state: ParseState = {
    lines: [],
    waypoints: [],
    pointCount: 0,
    line: { isRoute: false, points: [] },
    point: { lat: 0, lon: 0 },
  };
  private phase: "empty" | "prolog" | "body" | "ended" = "empty";
  private extensionPrefix = EXTENSION_PREFIX;
  private elementText = "";

  constructor() {
    this.xmlParser.on("opentag", (tag) => this.openElement(tag));
    this.xmlParser.on("closetag", () => this.closeElement());
    this.xmlParser.on("text", (text) => this.appendText(text));
    this.xmlParser.on("cdata", (text) => this.appendText(text));
    this.xmlParser.on("doctype", (doctype) => {
      if (doctype.includes("<!ENTITY")) {
        throw new FileError("The file defines its own XML entities, which GPX doesn't use.");
      }
    });
    this.xmlParser.on("error", (cause) => {
      throw new FileError(this.getSyntaxErrorMessage(), { cause });
    });
  }

  write(text: string): void {
    // XML forbids white space before its declaration, but some exporters write it.
    const content = this.phase === "empty" ? text.trimStart() : text;
    if (content === "") return;
    if (this.phase === "empty") this.phase = "prolog";
    try {
      this.xmlParser.write(content);
    } catch (error) {
      if (!(error instanceof GpxValueError)) throw error;
      throw new FileError(`Line ${this.xmlParser.line} of the file has ${error.message}.`);
    }
  }

  finish(): GpxDocument {
    if (this.phase === "empty") throw new FileError("The file is empty. Export or send it again.");
    if (this.phase === "body") this.phase = "ended";
    this.xmlParser.close();
    const lines = this.state.lines.filter((line) => line.points.length > 0);
    return {
      lines: [...lines.filter((line) => !line.isRoute), ...lines.filter((line) => line.isRoute)],
      waypoints: this.state.waypoints,
    };
  }

  private getSyntaxErrorMessage(): string {
    if (this.phase === "body") {
      return `The file is damaged at line ${this.xmlParser.line}. Export or send it again.`;
    }
    if (this.phase === "ended") {
      return "The file is cut off before its end. Export or send it again.";
    }
    return NOT_GPX_MESSAGE;
  }

  private getRuleName(qualifiedName: string): string {
    const separatorIndex = qualifiedName.indexOf(":");
    if (separatorIndex < 0) return qualifiedName;
    const localName = qualifiedName.slice(separatorIndex + 1);
    const isExtension = qualifiedName.slice(0, separatorIndex) === this.extensionPrefix;
    return isExtension ? `${EXTENSION_PREFIX}:${localName}` : localName;
  }

  private openRoot({ name, attributes }: SaxesTagPlain): ElementRule {
    if (this.getRuleName(name) !== "gpx") throw new FileError(NOT_GPX_MESSAGE);
    const declaration = Object.keys(attributes).find(
      (key) => key.startsWith("xmlns:") && attributes[key] === EXTENSION_NAMESPACE,
    );
    if (declaration) this.extensionPrefix = declaration.slice("xmlns:".length);
    this.phase = "body";
    return ROOT_RULE;
  }

  private openElement(tag: SaxesTagPlain): void {
    const rule =
      this.openRules.length === 0
        ? this.openRoot(tag)
        : this.openRules.at(-1)?.children?.get(this.getRuleName(tag.name));
    this.openRules.push(rule);
    assertCountWithinLimit("levels of nesting", this.openRules.length);
    if (rule?.onText) this.elementText = "";
    rule?.onOpen?.(this.state, tag.attributes);
  }

  private appendText(text: string): void {
    if (this.openRules.at(-1)?.onText) this.elementText += text;
  }

  private closeElement(): void {
    this.openRules.pop()?.onText?.(this.state, this.elementText);
  }
}
