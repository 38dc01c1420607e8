/** The part of saxen that the importer uses. The package ships no types. */
declare module 'saxen' {
  interface Listeners {
    openTag: (name: string, getAttributes: () => Partial<Record<string, string>>) => void;
    closeTag: (name: string) => void;
    /** Entities in text are not decoded. */
    text: (text: string) => void;
    cdata: (text: string) => void;
  }

  /** Every method that takes XML throws at the first syntax error. */
  export class Parser {
    on<Event extends keyof Listeners>(event: Event, listener: Listeners[Event]): this;
    parse(xml: string): void;
    write(xml: string): this;
    end(): void;
  }

  export function decode(text: string): string;
}
