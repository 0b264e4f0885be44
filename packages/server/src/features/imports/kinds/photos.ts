import { type PhotoFile, photoFile } from '@outlet-link/domain';

import { hasProductPhoto } from '../../media/store';
import { Fault } from '../cells';
import type { Job, Planner } from '../job';
import { productFinder } from '../references';
import { cellText } from '../tables/cellText';
import { UnreadableFile } from '../tables/unreadable';
import { inBatches } from '../writes';

interface Product {
  sku: string;
  photoPaths: string[];
}

/** A product's files by their place in its carousel, from 1. */
interface Album {
  product: Product;
  files: Map<number, PhotoFile>;
}

function filesIn(list: Buffer): PhotoFile[] {
  try {
    const lines = list.toString().split('\n').filter(Boolean);
    return lines.map(line => photoFile.parse(JSON.parse(line)));
  } catch {
    throw new UnreadableFile('Send one JSON object a line: {"name", "path"}');
  }
}

/** A SKU may itself end in `_2`, so the whole name is tried first. */
function readingsOf({ name }: PhotoFile) {
  const whole = name.normalize('NFC').replace(/\.[^.]*$/, '');
  const [, sku = whole, place = 1] = /^(.+)_([1-9]\d?)$/.exec(whole) ?? [];
  return { whole, sku, place: Number(place) };
}

async function faultOf(file: PhotoFile, { dryRun, settings }: Job) {
  if (file.fault || dryRun) return file.fault;
  const isStored = await hasProductPhoto(settings.photoDir, file.path ?? '');
  return isStored ? undefined : 'has not been uploaded';
}

async function albumsIn(job: Job) {
  const albums = new Map<string, Album>();
  const lookUp = await productFinder<Product>(job.db, 'sku, photo_paths');
  for (const files of inBatches(filesIn(job.file))) {
    const find = await lookUp(
      files.map(readingsOf).flatMap(({ whole, sku }) => [whole, sku]),
    );
    for (const file of files) {
      const { whole, sku, place: numbered } = readingsOf(file);
      const named = find(whole);
      const [product, place] =
        named instanceof Fault ? [find(sku), numbered] : [named, 1];
      if (product instanceof Fault) {
        job.findings.refuse({ file: file.name, ...product });
        continue;
      }
      const album = albums.get(product.sku) ?? { product, files: new Map() };
      const twin = album.files.get(place);
      const message = twin
        ? `is the same photo of ${product.sku} as ${twin.name}`
        : await faultOf(file, job);
      if (message) job.findings.refuse({ file: file.name, message });
      else
        albums.set(product.sku, album).get(product.sku)?.files.set(place, file);
    }
  }
  return albums.values();
}

/** With a first photo the files replace all of a product's; without, they join those it has. */
function pathsOf({ product, files }: Album) {
  const paths = files.has(1) ? [] : [...product.photoPaths];
  for (const [place, file] of files) paths[place - 1] = file.path ?? file.name;
  return [...new Set(paths.filter(Boolean))];
}

export const planPhotos: Planner = async job => {
  const changed: { sku: string; paths: string[] }[] = [];
  for (const album of await albumsIn(job)) {
    const { sku, photoPaths } = album.product;
    const paths = pathsOf(album);
    const change = {
      column: 'photos',
      from: `${photoPaths.length} stored`,
      to: cellText([...album.files.values()].map(file => file.name)),
    };
    const changes = job.findings.accept({
      action: photoPaths.length > 0 ? 'update' : 'create',
      key: sku,
      columns: cellText(paths) === cellText(photoPaths) ? [] : [change],
    });
    if (changes) changed.push({ sku, paths });
  }
  return async tx => {
    for (const batch of inBatches(changed)) {
      await tx.query(
        `update products p set photo_paths = new.paths
         from json_to_recordset($1::text::json) new (sku text, paths text[])
         where p.sku = new.sku and p.sku = any($2)`,
        [JSON.stringify(batch), batch.map(({ sku }) => sku)],
      );
    }
  };
};
