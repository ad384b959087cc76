declare module 'saxen' {
  export class Parser {
    on(event: 'openTag', handler: (name: string, attributes: () => Record<string, string>) => void): this;
    on(event: 'closeTag' | 'text', handler: (nameOrText: string) => void): this;
    /** Throws where the XML is malformed. */
    write(xml: string): this;
  }
  export function decode(text: string): string;
}
