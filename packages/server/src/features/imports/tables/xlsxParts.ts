import { SaxesParser } from 'saxes';
import { type Entry, fromBufferPromise } from 'yauzl';

import { importSizeRefusal, limits } from '@outlet-link/domain';

import { FileTooLarge } from './unreadable';

export interface XmlListener {
  open?(name: string, attributes: Record<string, string>): void;
  /** `text` is what the element holds after its last child. */
  close?(name: string, text: string): void;
}

export interface Parts {
  /** One XML file of the workbook, in pieces. */
  text(path: string): AsyncGenerator<string>;
  /** Parses it, pausing after each piece. */
  stream(path: string, listener: XmlListener): AsyncGenerator<void>;
  read(path: string, listener: XmlListener): Promise<void>;
}

export const withoutPrefix = (name: string): string =>
  name.slice(name.indexOf(':') + 1);

export async function openParts(file: Buffer): Promise<Parts> {
  const zip = await fromBufferPromise(file);
  const entries = new Map<string, Entry>();
  let unpackedBytes = 0;
  for await (const entry of zip.eachEntry()) {
    entries.set(entry.fileName, entry);
    // yauzl fails an entry as soon as it outgrows the size that it declares.
    unpackedBytes += entry.uncompressedSize;
    if (unpackedBytes > limits.importBytes) {
      throw new FileTooLarge(
        `${importSizeRefusal}, and this workbook unpacks to more. Save it as CSV, or split it`,
      );
    }
  }

  async function* textOf(path: string): AsyncGenerator<string> {
    const entry = entries.get(path);
    if (!entry) throw new Error(`${path} is missing`);
    yield* (await zip.openReadStreamPromise(entry)).setEncoding('utf8');
  }

  async function* stream(path: string, listener: XmlListener) {
    const parser = new SaxesParser({ position: false, xmlns: false });
    let text = '';
    parser.on('opentag', tag => {
      text = '';
      listener.open?.(withoutPrefix(tag.name), tag.attributes);
    });
    parser.on('text', more => (text += more));
    parser.on('cdata', more => (text += more));
    parser.on('closetag', tag =>
      listener.close?.(withoutPrefix(tag.name), text),
    );
    for await (const piece of textOf(path)) {
      parser.write(piece);
      yield;
    }
    parser.close();
  }

  return {
    text: textOf,
    stream,
    async read(path, listener) {
      const pieces = stream(path, listener);
      while (!(await pieces.next()).done);
    },
  };
}
