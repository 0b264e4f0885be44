import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import bwip from 'bwip-js';
import sharp from 'sharp';

import { api, type Delivery } from '@outlet-link/domain';
import type { TestServer } from '@outlet-link/server/testing';

import { launchOptions } from './browser';

const width = 640;
const height = 480;
const header = `YUV4MPEG2 W${width} H${height} F15:1 Ip A1:1 C420jpeg\nFRAME\n`;
const noColour = Buffer.alloc((width * height) / 2, 128);

/** A video of one grey frame. Chromium reads it again for each frame, so overwriting it changes the view. */
export class FakeCamera {
  private readonly file: string;

  constructor() {
    const folder = mkdtempSync(join(tmpdir(), 'outlet-link-camera-'));
    process.once('exit', () => rmSync(folder, { recursive: true }));
    this.file = join(folder, 'view.y4m');
    writeFileSync(this.file, '');
    this.lookAway();
  }

  get launchOptions() {
    return launchOptions(
      '--use-fake-device-for-media-stream',
      `--use-file-for-fake-video-capture=${this.file}`,
    );
  }

  async pointAt(picture: Buffer) {
    this.show(
      await sharp(picture)
        .flatten({ background: 'white' })
        .resize(width, height, { fit: 'contain', background: 'gray' })
        .greyscale()
        .raw()
        .toBuffer(),
    );
  }

  lookAway() {
    this.show(Buffer.alloc(width * height, 60));
  }

  private show(brightness: Buffer) {
    const video = Buffer.concat([Buffer.from(header), brightness, noColour]);
    writeFileSync(this.file, video, { flag: 'r+' });
  }
}

/** The pages of a delivery's own label PDF, as pictures. */
export async function printLabels(server: TestServer, { id }: Delivery) {
  const pdfOf = async (only: 'note' | 'labels') => {
    const query = { paper: '100x150', only } as const;
    const request = { params: { id }, query };
    return (await server.backOffice.send(api.deliveryLabels, request)).bytes;
  };
  const pageOf = (pdf: Buffer, page: number) =>
    execFileSync(
      'pdftoppm',
      ['-png', '-r', '120', '-f', `${page}`, '-l', `${page}`, '-'],
      { input: pdf },
    );
  const [note, labels] = [await pdfOf('note'), await pdfOf('labels')];
  return {
    note: () => pageOf(note, 1),
    pallet: (position: number) => pageOf(labels, position),
  };
}

export const barcodeOf = (text: string, bcid: 'ean13' | 'upca') =>
  bwip.toBuffer({ bcid, text, scale: 4, padding: 20 });
