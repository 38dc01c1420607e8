import { decode, Parser } from 'saxen';
import { FileError } from '../FileError';
import { MAX_XML_DEPTH, MAX_XML_TOKEN_LENGTH } from '../limits';
import { GpxReader, SEGMENT_END_NAME } from './GpxReader';
import { TcxReader } from './TcxReader';
import type { XmlTrackReader } from './XmlTrackReader';

const SEGMENT_TAG_PATTERN = /<(\/?)(?:[\w-]+:)?trkseg(?:\s[^<>]*[^<>/]|\s)?>/g;
/** saxen truncates a reference above U+FFFF, such as an emoji, to 16 bits. */
const ASTRAL_REFERENCE_PATTERN = /&#(\d{6}|x[\da-f]{5});/gi;

function createReader(rootName: string): XmlTrackReader {
  if (rootName === 'gpx') return new GpxReader();
  if (rootName === 'TrainingCenterDatabase') return new TcxReader();
  throw new FileError('unknownFormat');
}

function decodeText(text: string): string {
  const decodeAstral = (_: string, code: string): string =>
    String.fromCodePoint(Number(`0${code}`));
  return decode(text.replace(ASTRAL_REFERENCE_PATTERN, decodeAstral));
}

/** Runkeeper omits some <trkseg> tags. As empty elements, the others need no partner. */
function unpairSegmentTags(xml: string): string {
  if (!xml.includes('trkseg')) return xml;
  return xml.replace(
    SEGMENT_TAG_PATTERN,
    (_, slash) => `<${slash ? SEGMENT_END_NAME : 'trkseg'}/>`,
  );
}

/** Sends the elements of a document to the reader for its root. Throws at a syntax error. */
export class XmlTokenizer {
  /** Null until the root element has opened. */
  reader: XmlTrackReader | null = null;
  private readonly parser = new Parser();
  /** The text after the last `>`, which can be half a tag. */
  private pendingXml = '';
  private lengthSinceLastElement = 0;

  constructor() {
    const openNames: string[] = [];
    let text = '';

    this.parser.on('openTag', (qualifiedName, getAttributes) => {
      const name = qualifiedName.slice(qualifiedName.indexOf(':') + 1);
      if (openNames.push(name) > MAX_XML_DEPTH) throw new FileError('xmlTooDeep');
      this.reader ??= createReader(name);
      this.reader.openElement(name, getAttributes);
      this.lengthSinceLastElement = 0;
      text = '';
    });
    this.parser.on('text', (part) => {
      text += part.includes('&') ? decodeText(part) : part;
    });
    this.parser.on('cdata', (part) => {
      text += part;
    });
    this.parser.on('closeTag', () => {
      const name = openNames.pop() ?? '';
      this.reader?.closeElement(name, text.trim(), openNames[openNames.length - 1]);
      text = '';
    });
  }

  writeText(text: string): void {
    // The parser scans an unfinished token again at each write, which takes quadratic time.
    if (this.lengthSinceLastElement > MAX_XML_TOKEN_LENGTH) {
      throw new RangeError(`No element starts within ${MAX_XML_TOKEN_LENGTH} characters`);
    }
    this.lengthSinceLastElement += text.length;
    const xml = this.pendingXml + text;
    const lastTagEnd = xml.lastIndexOf('>') + 1;
    this.pendingXml = xml.slice(lastTagEnd);
    this.parser.write(unpairSegmentTags(xml.slice(0, lastTagEnd)));
  }

  endDocument(): void {
    this.parser.write(unpairSegmentTags(this.pendingXml)).end();
  }
}
